import { sortByOrder } from '@batchslate/functions/domain/ordering';
import { useDocuments } from '../../hooks/useDocuments';

export function useSubjectTitles(courseId) {
  const { documents } = useDocuments('curriculum', courseId ? { courseId } : null);
  return sortByOrder(documents.filter(({ level }) => level === 'subject')).map(({ title }) => title);
}
