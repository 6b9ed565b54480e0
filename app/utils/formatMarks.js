import { PART_LABELS } from '@batchslate/functions/domain/scores';
import { formatCount } from '@batchslate/functions/domain/text';
import { joinDetails } from './formatText';

export function formatScore({ status, score }) {
  if (status === 'scored') return String(score);
  return status === 'absent' ? 'Absent' : 'Not entered';
}

export function formatParts(parts) {
  return parts && `creative ${parts.creative}, MCQ ${parts.mcq}`;
}

export function formatResult(values) {
  return joinDetails(formatScore(values), formatParts(values.parts), values.remark);
}

export function formatPercentage(percentage) {
  return percentage === null ? null : `${percentage}%`;
}

export function formatScoreOutOf(mark) {
  return mark.status === 'scored' ? `${mark.score} / ${mark.sheet.totalMarks}` : formatScore(mark);
}

export function formatRank(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return rank + ((!isTeen && { 1: 'st', 2: 'nd', 3: 'rd' }[rank % 10]) || 'th');
}

export function formatQuestionMarks({ type, marks }) {
  return joinDetails(PART_LABELS[type], formatCount(marks, 'mark'));
}
