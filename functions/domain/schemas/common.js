import * as z from 'zod';
import { DomainError } from '../errors.js';
import { LIMITS } from '../limits.js';
import { removeDuplicates } from '../collections.js';
import { isFileKey } from '../media.js';
import { roundToHundredths } from '../scores.js';
import { collapseWhitespace, formatNumber, normalizeDigits } from '../text.js';

// No "/" (a Firestore path separator) and no "_" (the separator in composite ids).
const ID_PATTERN = /^[A-Za-z0-9-]{1,64}$/;

export function createIdSchema(message = 'Choose one') {
  return z.string(message).regex(ID_PATTERN, message);
}

export const idSchema = createIdSchema();

export const idListSchema = z.array(idSchema).max(1000, 'Choose at most 1,000').overwrite(removeDuplicates);

function describeLengthLimit(maxLength) {
  return `Use at most ${formatNumber(maxLength)} characters`;
}

export function createTextSchema(maxLength) {
  return z.string().trim().max(maxLength, describeLengthLimit(maxLength));
}

/** A required single line, such as a name or a title. */
export function createNameSchema(requiredMessage, maxLength = LIMITS.nameLength) {
  return z
    .string(requiredMessage)
    .overwrite(collapseWhitespace)
    .min(1, requiredMessage)
    .max(maxLength, describeLengthLimit(maxLength));
}

/** Lets `numberSchema` also accept a number as typed: digits of any script, "." or ",". */
export function acceptNumericText(numberSchema) {
  return z.preprocess((value) => {
    if (typeof value !== 'string') return value;
    const text = normalizeDigits(value.trim());
    return /^-?(\d+|\d*[.,]\d{1,2})$/.test(text) ? Number(text.replace(',', '.')) : value;
  }, numberSchema);
}

export const dateSchema = z.iso.date('Choose a date');

export const timeSchema = z.string('Choose a time').regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');

const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

/** Parses to ASCII digits with an optional leading "+", or to null when empty. */
export const phoneSchema = z
  .string()
  .nullish()
  .transform((text) => normalizeDigits(text ?? '').replace(/[\s()-]/g, '') || null)
  .refine((phone) => phone === null || /^\+?\d{6,15}$/.test(phone), 'Enter a phone number of 6 to 15 digits');

const timestampSchema = z.object({ seconds: z.int(), nanoseconds: z.int() });

export const baseVersionSchema = z
  .union([z.object({ updatedAt: timestampSchema }), z.object({ saveId: idSchema })])
  .nullable();

export const recordIdSchema = z.object({ id: idSchema });

/** The input of every single-record save. */
export function createRecordSaveSchema(fieldsSchema) {
  return z.object({ id: idSchema, base: baseVersionSchema, fields: fieldsSchema });
}

/** Returns the parsed `input`, or throws with `fieldErrors` keyed by form field name. */
export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input);
  if (success) return data;
  const fieldErrors = {};
  for (const issue of error.issues) {
    fieldErrors[issue.path.join('.').replace(/^fields\./, '')] ??= issue.message;
  }
  throw new DomainError('invalid', error.issues[0].message, { fieldErrors });
}

export const moveSchema = z.object({ id: idSchema, beforeId: idSchema.nullable() });

export function createMarksSchema(maxMarks) {
  return acceptNumericText(
    z
      .number('Enter the marks, with at most two decimals')
      .positive('Marks must be above 0')
      .max(maxMarks, `Marks can be at most ${formatNumber(maxMarks)}`)
      .refine((marks) => marks === roundToHundredths(marks), 'Use at most two decimals'),
  );
}

/** Parses empty text to null, and any other text with `textSchema`. */
export function acceptEmptyText(textSchema) {
  return z.preprocess(
    (value) => (typeof value === 'string' ? value.trim() || null : (value ?? null)),
    textSchema.nullable(),
  );
}

/** `protocolPattern` is a regular expression source such as "https?". */
export function createLinkSchema(protocolPattern, message) {
  return createTextSchema(LIMITS.linkLength)
    .overwrite((link) => link.replace(/^https?/i, (protocol) => protocol.toLowerCase()))
    .regex(new RegExp(`^${protocolPattern}://[^\\s/?#.]+\\.[^\\s/?#]+\\S*$`), message);
}

const HTTPS_MESSAGE = 'Enter a link that starts with https://';

export const httpsLinkSchema = createLinkSchema('https', HTTPS_MESSAGE);

export const fileKeySchema = z.string().max(LIMITS.linkLength).refine(isFileKey, HTTPS_MESSAGE);

/** A picture is stored as a MediaStore key or an https link. */
export const imageSourceSchema = acceptEmptyText(
  z
    .string()
    .refine(
      (source) => (isFileKey(source) ? fileKeySchema : httpsLinkSchema).safeParse(source).success,
      HTTPS_MESSAGE,
    ),
);
