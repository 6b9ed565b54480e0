import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Freeze } from 'react-freeze';
import { waitForNextFrame } from '../utils/frames';

/** Browsers ignore `freezeOnBlur`, and a hidden list would measure its rows as empty and render them all. */
export function ScreenLayout({ children }) {
  const isFocused = useIsFocused();
  // A frame later, so that the next screen is drawn first and a closing dialog does close.
  const [wasFocused, setWasFocused] = useState(isFocused);
  useEffect(() => {
    waitForNextFrame().then(() => setWasFocused(isFocused));
  }, [isFocused]);
  return <Freeze freeze={!isFocused && !wasFocused}>{children}</Freeze>;
}
