/** On a phone, the navigators' `freezeOnBlur` stops hidden screens from rendering. */
export function ScreenLayout({ children }) {
  return children;
}
