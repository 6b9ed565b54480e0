import { useWindowDimensions } from 'react-native';
import { SIZE } from '../constants/theme';

export function useIsWideScreen() {
  return useWindowDimensions().width >= SIZE.wideScreen;
}
