import { QueryState } from '../components/QueryGate';
import { Screen } from '../components/Screen';
import { StateMessage } from '../components/StateMessage';
import { useCurrentStaff } from '../hooks/useSession';
import { canOpenRoute } from './modules';
import { useScreens } from './useScreens';

/** Renders the screen of `route` with the route's params as props, if the role may open it. */
export function RouteScreen({ route }) {
  const staff = useCurrentStaff();
  const screensQuery = useScreens();
  if (!canOpenRoute(staff, route.name)) {
    return (
      <Screen title="No access">
        <StateMessage
          icon="lock-closed-outline"
          message="Your role cannot open this. Ask your super admin if you need it."
        />
      </Screen>
    );
  }
  if (screensQuery.status !== 'ready') return <QueryState query={screensQuery} />;
  const Component = screensQuery.screens[route.name];
  // Navigating to the current route with other params must not inherit its form or draft state.
  return <Component key={JSON.stringify(route.params)} {...route.params} />;
}
