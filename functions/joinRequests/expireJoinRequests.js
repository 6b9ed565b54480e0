import { getExpiryCutoff } from '../domain/requests.js';

const PAGE_SIZE = 400;

/** Each page is a transaction, so a request that is being decided is never overwritten. */
export async function expireJoinRequests({ firestore }, now = new Date()) {
  const overdueQuery = firestore
    .collection('joinRequests')
    .where('status', '==', 'pending')
    .where('createdAt', '<', getExpiryCutoff(now))
    .limit(PAGE_SIZE);

  let expiredCount;
  do {
    expiredCount = await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(overdueQuery);
      for (const { ref } of snapshot.docs) transaction.update(ref, { status: 'expired', decidedAt: now });
      return snapshot.size;
    });
  } while (expiredCount === PAGE_SIZE);
}
