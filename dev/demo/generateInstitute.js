import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@batchslate/functions/domain/dates';
import { buildPeriod } from '@batchslate/functions/domain/schedule';
import { Dataset } from './Dataset.js';
import { addResults, addTests } from './generateResults.js';
import { addOutreach, addSyllabus } from './generateTeaching.js';
import { generateName, generatePhone } from './people.js';
import { createRandom } from './random.js';

const SUBJECTS = [
  { title: 'Physics', courseIndex: 0 },
  { title: 'Chemistry', courseIndex: 0 },
  { title: 'Mathematics', courseIndex: 1 },
  { title: 'English', courseIndex: 2 },
];
const COURSE_TITLES = ['HSC Science', 'University Admission', 'Spoken English'];
const DAY_PATTERNS = [
  [1, 3, 5],
  [2, 4],
  [6, 7],
];
const START_TIMES = ['16:00', '18:00', '14:00', '10:00', '08:00', '12:00', '20:00'];
const BATCHES_PER_TEACHER = DAY_PATTERNS.length;
const BATCHES_WITH_RESULTS = 12;
const PENDING_REQUEST_COUNT = 7;

/** Returns "A" to "Z", then "A2" to "Z2" and so on. */
function getSectionName(sectionIndex) {
  const round = Math.floor(sectionIndex / 26);
  return String.fromCharCode(65 + (sectionIndex % 26)) + (round > 0 ? round + 1 : '');
}

/** A teacher keeps one subject and room and has each day pattern once, so nothing clashes. */
function generateBatchFields(random, batchIndex, teachers) {
  const teacherIndex = Math.floor(batchIndex / BATCHES_PER_TEACHER);
  const patternIndex = batchIndex % BATCHES_PER_TEACHER;
  const subject = SUBJECTS[teacherIndex % SUBJECTS.length];
  const sectionIndex = Math.floor(teacherIndex / SUBJECTS.length) * BATCHES_PER_TEACHER + patternIndex;
  const fields = {
    name: `${subject.title} ${getSectionName(sectionIndex)}`,
    days: DAY_PATTERNS[patternIndex],
    ...buildPeriod(START_TIMES[teacherIndex % START_TIMES.length], random.pickItem([60, 90, 120])),
    dayOverrides: batchIndex === 4 ? { 4: { startTime: '11:00', endTime: '13:00' } } : {},
    instructorIds: [teachers[teacherIndex].id],
    room: `Room ${teacherIndex + 1}`,
  };
  return { fields, courseIndex: subject.courseIndex, teacher: teachers[teacherIndex] };
}

export function addStudents(dataset, random, batch, studentCount) {
  return Array.from({ length: studentCount }, () =>
    dataset.addStudent(batch, {
      name: generateName(random),
      phone: generatePhone(random),
      guardianPhone: generatePhone(random),
      authUserId: random.getFraction() < 0.5 ? randomUUID() : null,
    }),
  );
}

/** Returns `{ dataset, staff }`, where `staff` has one member of each role, e.g. admin@`emailDomain`. */
export function generateInstitute({ id, seed, batchCount, studentCount, emailDomain }) {
  const random = createRandom(seed);
  const dataset = new Dataset({ id });
  const staff = {
    owner: dataset.addStaff({ role: 'super_admin', name: 'Shirin Akhter', email: `owner@${emailDomain}` }),
    admin: dataset.addStaff({ role: 'admin', name: 'Nadia Rahman', email: `admin@${emailDomain}` }),
    teacher: dataset.addStaff({ role: 'teacher', name: 'Imran Hossain', email: `teacher@${emailDomain}` }),
    assistant: dataset.addStaff({
      role: 'assistant',
      name: 'Tania Akter',
      email: `assistant@${emailDomain}`,
    }),
  };
  const teachers = [staff.teacher];
  while (teachers.length * BATCHES_PER_TEACHER < batchCount) {
    teachers.push(
      dataset.addStaff({
        role: 'teacher',
        name: generateName(random),
        email: `teacher${teachers.length + 1}@${emailDomain}`,
      }),
    );
  }
  const courses = COURSE_TITLES.map((title) =>
    dataset.addCourse({
      title,
      details: 'Classes in small batches, with a test every week.',
      facilities: ['Printed notes', 'Weekly tests', 'Reading room'],
    }),
  );

  const batches = Array.from({ length: batchCount }, (_, batchIndex) => {
    const { fields, courseIndex, teacher } = generateBatchFields(random, batchIndex, teachers);
    const rosterSize = Math.floor((studentCount + batchIndex) / batchCount);
    const batch = dataset.addBatch(courses[courseIndex], {
      ...fields,
      capacity: rosterSize + random.pickItem([2, 5, 10, 15]),
    });
    const students = addStudents(dataset, random, batch, rosterSize);
    const sheets = addTests(dataset, batch);
    if (batchIndex < BATCHES_WITH_RESULTS) addResults(dataset, random, { sheets, students, author: teacher });
    return batch;
  });
  for (let index = 0; index < PENDING_REQUEST_COUNT; index += 1) {
    const createdAt = new Date(Date.now() - random.getInteger(1, 96) * HOUR_MS);
    dataset.addRequest(batches[((index % 3) * 3) % batchCount], {
      name: generateName(random),
      phone: generatePhone(random),
      createdAt,
    });
  }
  for (const batch of batches.slice(0, 2)) dataset.grantBatch(staff.assistant, batch);
  addSyllabus(dataset, { course: courses[0], teacher: staff.teacher, batch: batches[0] });
  addOutreach(dataset, { course: courses[0], admin: staff.admin, batch: batches[0] });
  return { dataset, staff };
}
