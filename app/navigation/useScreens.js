import * as screens from '../screens';

/** A phone has every screen in its bundle, and evaluates each at its first use. */
export function useScreens() {
  return { screens, status: 'ready' };
}
