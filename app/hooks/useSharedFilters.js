import { useMemo } from 'react';
import { buildOptions } from '../utils/options';
import { useDocuments } from './useDocuments';

export function useCourseFilter() {
  const { documents } = useDocuments('courses');
  return useMemo(
    () => ({ key: 'courseId', label: 'Course', options: buildOptions(documents, 'title') }),
    [documents],
  );
}

export function useInstructorFilter() {
  const { documents } = useDocuments('staff');
  return useMemo(() => {
    const instructors = documents.filter((staff) => staff.taughtBatchIds.length > 0);
    return { key: 'instructorId', label: 'Instructor', options: buildOptions(instructors, 'name') };
  }, [documents]);
}

export function useBatchFilter() {
  const { documents } = useDocuments('batches');
  return useMemo(
    () => ({ key: 'batchId', label: 'Batch', options: buildOptions(documents, 'name') }),
    [documents],
  );
}
