import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Freeze } from 'react-freeze';

/** Browsers ignore `freezeOnBlur`, and a hidden list would measure its rows as empty and render them all. */
export function ScreenLayout({ children }) {
  const isFocused = useIsFocused();
  // One render later, so that a dialog that closes as it navigates away does close.
  const [wasFocused, setWasFocused] = useState(isFocused);
  useEffect(() => setWasFocused(isFocused), [isFocused]);
  return <Freeze freeze={!isFocused && !wasFocused}>{children}</Freeze>;
}
