import * as z from 'zod';
import { isValidTimeZone } from '../dates.js';
import { LIMITS } from '../limits.js';
import { acceptNumericText, createNameSchema } from './common.js';

const TIME_ZONE_MESSAGE = 'Choose a time zone, such as Asia/Dhaka';

export const instituteFieldsSchema = z.object({
  name: createNameSchema('Enter the institute’s name'),
  timeZone: createNameSchema(TIME_ZONE_MESSAGE).refine(isValidTimeZone, TIME_ZONE_MESSAGE),
  weekStartsOn: acceptNumericText(z.int('Choose a day').min(1).max(7)),
  logoUrl: z
    .string()
    .max(LIMITS.logoDataUrlLength, 'Choose a simpler picture')
    .regex(/^data:image\/png;base64,[A-Za-z0-9+/=]+$/, 'Choose a picture')
    .nullable()
    .default(null),
});
