import { LoadingState, StateMessage } from './StateMessage';

const MESSAGES_BY_STATUS = {
  error: { icon: 'alert-circle-outline', message: 'This could not be loaded.' },
  unavailable: {
    icon: 'cloud-offline-outline',
    message: 'This is not saved on this phone yet. It will load when you are back online.',
  },
  rejected: {
    icon: 'alert-circle-outline',
    message: 'This is still only on this phone. Tap the red line above to fix it.',
  },
  missing: { icon: 'help-circle-outline', message: 'This has been deleted, or is not in your batches.' },
};

export function findUnreadyQuery(queries) {
  return queries.find(({ status }) => status !== 'ready');
}

/** Shows the loading, error, offline or missing state of `query`. */
export function QueryState({ query }) {
  if (query.status === 'loading') return <LoadingState />;
  const action = query.status === 'error' && { label: 'Retry', onPress: query.retry };
  return <StateMessage {...MESSAGES_BY_STATUS[query.status]} action={action} />;
}

/** Renders `children` once all `queries` are ready. */
export function QueryGate({ queries, children }) {
  const unreadyQuery = findUnreadyQuery(queries);
  return unreadyQuery ? <QueryState query={unreadyQuery} /> : children;
}
