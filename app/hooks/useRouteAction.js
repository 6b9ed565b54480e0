import { useNavigation } from '@react-navigation/native';
import { canOpenRoute } from '../navigation/modules';
import { useCurrentStaff } from './useSession';

/** Returns a function that builds the `{ label, icon, onPress }` for a route, or null if the role may not open it. */
export function useRouteAction() {
  const navigation = useNavigation();
  const staff = useCurrentStaff();
  return (label, icon, routeName, params) =>
    canOpenRoute(staff, routeName)
      ? { label, icon, onPress: () => navigation.navigate(routeName, params) }
      : null;
}
