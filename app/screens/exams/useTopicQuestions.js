import { compareValues } from '@batchslate/functions/domain/collections';
import { convertTimestampToDate } from '@batchslate/functions/domain/dates';
import { useDocuments } from '../../hooks/useDocuments';

/** A question that is still queued has no creation time, and comes last. */
function getCreationTime({ createdAt }) {
  return createdAt ? convertTimestampToDate(createdAt).getTime() : Infinity;
}

export function useTopicQuestions(topicId) {
  const query = useDocuments('topicExamItems', topicId ? { topicId } : null);
  return {
    query,
    questions: [...query.documents].sort((first, second) =>
      compareValues(getCreationTime(first), getCreationTime(second)),
    ),
  };
}
