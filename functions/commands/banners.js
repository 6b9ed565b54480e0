import * as z from 'zod';
import { getNextOrder } from '../domain/ordering.js';
import { bannerFieldsSchema } from '../domain/schemas/banners.js';
import { createRecordSaveSchema, moveSchema, recordIdSchema } from '../domain/schemas/common.js';
import { moveDocument } from './shared/moveDocument.js';

async function saveBanner(context, { id, base, fields }) {
  const stored = await context.loadForEdit('banners', { id, base });
  if (fields.courseId) await context.getDocument('courses', fields.courseId);
  const order = stored?.order ?? getNextOrder(await context.listDocuments('banners'));
  context.saveRecord('banners', {
    id,
    stored,
    fields: { ...fields, order },
    label: `the banner ${fields.title}`,
  });
}

async function setBannerActive(context, { id, active }) {
  const stored = await context.getDocument('banners', id);
  context.saveRecord('banners', { id, stored, fields: { active }, label: `the banner ${stored.title}` });
}

async function moveBanner(context, move) {
  await context.getDocument('banners', move.id);
  await moveDocument(context, 'banners', [], move);
}

async function deleteBanner(context, { id }) {
  const banner = await context.getDocument('banners', id);
  context.deleteRecord('banners', id, `the banner ${banner.title}`);
}

export const bannerCommands = {
  saveBanner: {
    permission: 'manageBanners',
    schema: createRecordSaveSchema(bannerFieldsSchema),
    handler: saveBanner,
  },
  setBannerActive: {
    permission: 'manageBanners',
    schema: recordIdSchema.extend({ active: z.boolean() }),
    handler: setBannerActive,
  },
  moveBanner: { permission: 'manageBanners', schema: moveSchema, handler: moveBanner },
  deleteBanner: { permission: 'deleteRecords', schema: recordIdSchema, handler: deleteBanner },
};
