import { announcementCommands } from './announcements.js';
import { bannerCommands } from './banners.js';
import { batchCommands } from './batches.js';
import { contentCommands } from './content.js';
import { courseCommands } from './courses.js';
import { curriculumCommands } from './curriculum.js';
import { evaluationCommands } from './evaluations.js';
import { examCommands } from './exams.js';
import { instituteCommands } from './institutes.js';
import { requestCommands } from './requests.js';
import { staffCommands } from './staff.js';
import { studentCommands } from './students.js';

/** Command name → `{ permission, schema, handler(context, input) }`. */
export const COMMANDS = {
  ...announcementCommands,
  ...bannerCommands,
  ...batchCommands,
  ...contentCommands,
  ...courseCommands,
  ...curriculumCommands,
  ...evaluationCommands,
  ...examCommands,
  ...instituteCommands,
  ...requestCommands,
  ...staffCommands,
  ...studentCommands,
};
