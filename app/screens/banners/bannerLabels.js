import { isBannerShown } from '@batchslate/functions/domain/banners';
import { formatDate } from '../../utils/formatDates';

export const BANNER_KIND_LABELS = { course: 'Course', ad: 'Advertisement' };

export function describeBanner({ kind, activeFrom, activeTo }) {
  return `${BANNER_KIND_LABELS[kind]} · ${formatDate(activeFrom)} – ${formatDate(activeTo)}`;
}

export function describeVisibility(banner, today) {
  if (isBannerShown(banner, today)) return 'Shown on Home';
  if (!banner.active) return 'Switched off';
  return today < banner.activeFrom ? 'Active, but not started' : 'Active, but ended';
}
