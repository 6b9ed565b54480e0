import fc from 'fast-check';
import { addDays } from '@batchslate/functions/domain/dates';
import { countDocuments } from '../../app/services/reads/serverReads.js';
import { fetchSheetProgress, planProgressReads } from '../../app/services/reads/sheetProgress.js';

jest.mock('../../app/services/reads/serverReads.js', () => ({ countDocuments: jest.fn(async () => 1) }));

function getDate(daysAgo) {
  return addDays('2027-01-08', -daysAgo);
}

test('the progress of 50 sheets costs under 100 reads, whenever 80 students joined', async () => {
  const sheets = Array.from({ length: 50 }, (_, daysAgo) => ({ date: getDate(daysAgo) }));
  const joinDaysArbitrary = fc.array(fc.integer({ min: -1, max: 60 }), { minLength: 80, maxLength: 80 });
  await fc.assert(
    fc.asyncProperty(joinDaysArbitrary, async (joinDays) => {
      countDocuments.mockClear();
      const members = joinDays.map((daysAgo, index) => ({ id: `s${index}`, joinedOn: getDate(daysAgo) }));
      await Promise.all(planProgressReads(sheets, members).map(fetchSheetProgress));
      expect(countDocuments.mock.calls.length).toBeLessThan(100);
    }),
  );
});
