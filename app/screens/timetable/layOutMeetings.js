import { sortByStartTime } from '@batchslate/functions/domain/schedule';

/** Gives each of one day's `meetings` a `laneIndex` and `laneCount`, so that overlapping ones sit side by side. */
export function layOutMeetings(meetings) {
  const clusters = [];
  for (const meeting of sortByStartTime(meetings)) {
    const hasEnded = (endTime) => endTime <= meeting.startTime;
    if (clusters.length === 0 || clusters.at(-1).laneEndTimes.every(hasEnded)) {
      clusters.push({ laneEndTimes: [], members: [] });
    }
    const { laneEndTimes, members } = clusters.at(-1);
    const freeIndex = laneEndTimes.findIndex(hasEnded);
    const laneIndex = freeIndex < 0 ? laneEndTimes.length : freeIndex;
    laneEndTimes[laneIndex] = meeting.endTime;
    members.push({ ...meeting, laneIndex });
  }
  return clusters.flatMap(({ laneEndTimes, members }) =>
    members.map((member) => ({ ...member, laneCount: laneEndTimes.length })),
  );
}
