import * as z from 'zod';
import { LIMITS } from '../limits.js';
import {
  createIdSchema,
  createLinkSchema,
  createNameSchema,
  createTextSchema,
  dateSchema,
  imageSourceSchema,
} from './common.js';

const LINK_MESSAGE = 'Enter a link that starts with http:// or https://';

// The form keeps what was typed for the other kind; it is not stored.
const unusedSchema = z.unknown().transform(() => null);

const sharedShape = {
  title: createNameSchema('Enter a title'),
  text: createTextSchema(LIMITS.remarkLength),
  imageKey: imageSourceSchema.refine(Boolean, 'Add a picture'),
  activeFrom: dateSchema,
  activeTo: dateSchema,
  active: z.boolean(),
};

export const bannerFieldsSchema = z
  .discriminatedUnion('kind', [
    z.object({
      ...sharedShape,
      kind: z.literal('course'),
      courseId: createIdSchema('Choose a course'),
      linkUrl: unusedSchema,
    }),
    z.object({
      ...sharedShape,
      kind: z.literal('ad'),
      courseId: unusedSchema,
      linkUrl: z.string(LINK_MESSAGE).pipe(createLinkSchema('https?', LINK_MESSAGE)),
    }),
  ])
  .refine((banner) => banner.activeFrom <= banner.activeTo, {
    path: ['activeTo'],
    error: 'The last day cannot be before the first',
  });
