import { findUnreadyQuery, QueryState } from './QueryGate';
import { Screen } from './Screen';

/** Stands in for a whole screen until the `queries` that it is built from are ready. */
export function ScreenGate({ title, queries, children }) {
  // Reading the mirror takes a few milliseconds, too few for a loading screen.
  if (queries.some(({ isRestoring }) => isRestoring)) return null;
  const unreadyQuery = findUnreadyQuery(queries);
  if (!unreadyQuery) return children;
  return (
    <Screen title={title}>
      <QueryState query={unreadyQuery} />
    </Screen>
  );
}
