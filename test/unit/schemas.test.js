import fc from 'fast-check';
import { removeOption } from '@batchslate/functions/domain/examItems';
import { MEGABYTE } from '@batchslate/functions/domain/limits';
import { findUploadError } from '@batchslate/functions/domain/media';
import { announcementFieldsSchema } from '@batchslate/functions/domain/schemas/announcements';
import { bannerFieldsSchema } from '@batchslate/functions/domain/schemas/banners';
import { batchFieldsSchema } from '@batchslate/functions/domain/schemas/batches';
import { phoneSchema } from '@batchslate/functions/domain/schemas/common';
import { courseFieldsSchema } from '@batchslate/functions/domain/schemas/courses';
import { examSetFieldsSchema } from '@batchslate/functions/domain/schemas/exams';
import { instituteFieldsSchema } from '@batchslate/functions/domain/schemas/institutes';
import { requireSettings } from '@batchslate/functions/domain/settings';
import { buildBannerFields, buildBatchFields, buildCourseFields, buildExamSetFields } from '../factories.js';

const announcement = { title: 'Test', body: 'On Friday', audience: 'all', batchIds: [] };
const institute = { name: 'Northgate', timeZone: 'Asia/Dhaka', weekStartsOn: 1 };

test.each([
  ['a batch without a name', batchFieldsSchema, buildBatchFields({ name: '  ' }), 'name'],
  ['a name of 121 characters', batchFieldsSchema, buildBatchFields({ name: 'x'.repeat(121) }), 'name'],
  ['a batch without a course', batchFieldsSchema, buildBatchFields({ courseId: '' }), 'courseId'],
  ['a batch without a day', batchFieldsSchema, buildBatchFields({ days: [] }), 'days'],
  ['an end equal to the start', batchFieldsSchema, buildBatchFields({ endTime: '10:00' }), 'endTime'],
  [
    'a day’s own start after the end',
    batchFieldsSchema,
    buildBatchFields({ dayOverrides: { 3: { startTime: '12:00' } } }),
    'dayOverrides.3.endTime',
  ],
  ['a capacity of 1,001', batchFieldsSchema, buildBatchFields({ capacity: '1001' }), 'capacity'],
  [
    'an ambiguous capacity of "1,000"',
    batchFieldsSchema,
    buildBatchFields({ capacity: '1,000' }),
    'capacity',
  ],
  [
    'a deadline after the start',
    courseFieldsSchema,
    buildCourseFields({ enrollDeadline: '2030-02-02' }),
    'enrollDeadline',
  ],
  [
    'a date that does not exist',
    courseFieldsSchema,
    buildCourseFields({ startDate: '2030-02-30' }),
    'startDate',
  ],
  [
    'an http cover',
    courseFieldsSchema,
    buildCourseFields({ coverUrl: 'http://example.com/a.png' }),
    'coverUrl',
  ],
  [
    'parts that miss the total',
    examSetFieldsSchema,
    buildExamSetFields({ batchId: 'a', split: { creative: 5, mcq: 5 } }),
    'totalMarks',
  ],
  [
    'an announcement title of 81',
    announcementFieldsSchema,
    { ...announcement, title: 'x'.repeat(81) },
    'title',
  ],
  [
    'an announcement body of 1,001',
    announcementFieldsSchema,
    { ...announcement, body: 'x'.repeat(1001) },
    'body',
  ],
  [
    'a batch audience without a batch',
    announcementFieldsSchema,
    { ...announcement, audience: 'batches' },
    'batchIds',
  ],
  ['an ad without a link', bannerFieldsSchema, buildBannerFields({ linkUrl: null }), 'linkUrl'],
  ['a course banner without a course', bannerFieldsSchema, buildBannerFields({ kind: 'course' }), 'courseId'],
  ['a banner without a picture', bannerFieldsSchema, buildBannerFields({ imageKey: '' }), 'imageKey'],
  [
    'a banner that ends before it starts',
    bannerFieldsSchema,
    buildBannerFields({ activeTo: '2026-12-31' }),
    'activeTo',
  ],
  ['an unknown time zone', instituteFieldsSchema, { ...institute, timeZone: 'Asia/Nowhere' }, 'timeZone'],
  [
    'a logo that is not a PNG data URL',
    instituteFieldsSchema,
    { ...institute, logoUrl: '"><script>' },
    'logoUrl',
  ],
])('%s is an error on its field', (_label, schema, fields, expectedPath) => {
  expect(schema.safeParse(fields).error.issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
});

test('the override of a day that is not chosen is dropped', () => {
  expect(
    batchFieldsSchema.parse(buildBatchFields({ dayOverrides: { 7: { room: 'Lab' } } })).dayOverrides,
  ).toEqual({});
});

test.each([
  ['০১৭০০-০০০ ০০১', '01700000001'],
  ['+880 (17) 0000', '+880170000'],
  ['', null],
])('the phone %j is stored as %j', (text, expected) => {
  expect(phoneSchema.parse(text)).toBe(expected);
});

test.each([
  ['document', 'Notes.PDF', 50 * MEGABYTE, null],
  ['document', 'notes.exe', 1, 'Choose a PDF or an office file'],
  ['video', 'class.mp4', 500 * MEGABYTE + 1, 'This file is 500.1 MB. The limit is 500 MB.'],
  ['image', 'cover.jpg', 6 * MEGABYTE, 'This file is 6 MB. The limit is 5 MB.'],
])('a %s named %s of %d bytes: %s', (kind, name, sizeBytes, expected) => {
  expect(findUploadError(kind, { name, sizeBytes })).toBe(expected);
});

test('removing an option never makes another one correct', () => {
  const options = ['a', 'b', 'c', 'd', 'e', 'f'];
  fc.assert(
    fc.property(fc.nat(5), fc.nat(5), (correctIndex, removedIndex) => {
      const item = removeOption({ options, correctIndex }, removedIndex);
      expect(item.options[item.correctIndex]).toBe(
        correctIndex === removedIndex ? undefined : options[correctIndex],
      );
    }),
  );
});

test('missing settings are named', () => {
  expect(() => requireSettings({ SMTP_HOST: '', SMTP_PORT: '587', SMTP_USER: undefined })).toThrow(
    'SMTP_HOST, SMTP_USER',
  );
});
