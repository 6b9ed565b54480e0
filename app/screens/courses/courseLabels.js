import { WAITING_BADGE } from '../../components/Badge';

export const COURSE_STATUS_LABELS = { draft: 'Draft', open: 'Open', closed: 'Closed' };

export function listCourseBadges({ status, isWaiting }) {
  return [
    { label: COURSE_STATUS_LABELS[status], tone: status === 'open' ? 'success' : 'neutral' },
    isWaiting && WAITING_BADGE,
  ];
}
