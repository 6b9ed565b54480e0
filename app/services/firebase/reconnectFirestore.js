import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { getServices } from '../registry';

/** Skips the SDK's reconnection backoff, which can reach a minute after an outage. */
export async function reconnectFirestore() {
  const { firestore } = getServices();
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
