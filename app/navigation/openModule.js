import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { TAB_ROUTES } from './routes';

export const navigationRef = createNavigationContainerRef();

/**
 * Opens a module from anywhere, closing the screens above the tabs. The action goes to the stack
 * itself, because one passed down in nested params skips a form's leave guard.
 */
export function openModule(routeName) {
  const { key, routes } = navigationRef.getRootState().routes[0].state;
  const moduleRoute = routes.find(({ name }) => name === routeName) ?? { name: routeName };
  const action = TAB_ROUTES[routeName]
    ? StackActions.popTo('Tabs', { screen: routeName })
    : CommonActions.reset({ routes: [routes[0], moduleRoute] });
  navigationRef.dispatch({ ...action, target: key });
}
