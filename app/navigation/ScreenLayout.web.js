import { useIsFocused } from '@react-navigation/native';
import { Freeze } from 'react-freeze';

/** Browsers ignore `freezeOnBlur`, and a hidden list would measure its rows as empty and render them all. */
export function ScreenLayout({ children }) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
