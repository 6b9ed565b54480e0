import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes this screen, unless the person has moved on while a reply was awaited. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
