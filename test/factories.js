import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { Dataset } from '../dev/demo/Dataset.js';

const STUDENT_NAMES = [
  'Ayesha Siddiqua',
  'রাফি আহমেদ',
  'Mitu Das',
  'Sabbir Khan',
  'Priya Sen',
  'Tanvir Alam',
  'Lamia Noor',
  'Omar Faruk',
];

export const PNG_DATA_URL = `data:image/png;base64,${fs.readFileSync('assets/favicon.png', 'base64')}`;

export function addStudents(dataset, batch, studentCount) {
  return Array.from({ length: studentCount }, (_, index) =>
    dataset.addStudent(batch, {
      name: STUDENT_NAMES[index] ?? `Student ${index + 1}`,
      phone: `017${String(index + 1).padStart(8, '0')}`,
    }),
  );
}

export function addTopic(dataset, course) {
  const subject = dataset.addCurriculumNode(course, null, { title: 'Physics' });
  const chapter = dataset.addCurriculumNode(course, subject, { title: 'Mechanics' });
  return dataset.addCurriculumNode(course, chapter, { title: 'Laws of motion' });
}

/**
 * Builds, in memory, an institute with one staff member of each role, a course, and a batch
 * (Physics A: Monday and Thursday, 16:00 to 17:30, Room 2) in the teacher's and assistant's scope.
 */
export function buildInstitute({ studentCount = 0, batchFields, courseFields, instituteFields } = {}) {
  const dataset = new Dataset(instituteFields);
  const owner = dataset.addStaff({ role: 'super_admin', name: 'Shirin Akhter' });
  const admin = dataset.addStaff({ role: 'admin', name: 'Nadia Rahman' });
  const teacher = dataset.addStaff({ role: 'teacher', name: 'Imran Hossain' });
  const assistant = dataset.addStaff({ role: 'assistant', name: 'Tania Akter' });
  const course = dataset.addCourse(courseFields);
  const batch = dataset.addBatch(course, {
    instructorIds: [teacher.id],
    room: 'Room 2',
    capacity: Math.max(40, studentCount),
    ...batchFields,
  });
  dataset.grantBatch(assistant, batch);
  const students = addStudents(dataset, batch, studentCount);
  return {
    dataset,
    instituteId: dataset.instituteId,
    owner,
    admin,
    teacher,
    assistant,
    course,
    batch,
    students,
  };
}

export function buildCreateInput(fields) {
  return { id: randomUUID(), base: null, fields };
}

export function buildBatchFields(fields) {
  return {
    name: 'Physics B',
    courseId: 'course',
    days: [1, 3],
    startTime: '10:00',
    endTime: '11:00',
    instructorIds: [],
    room: '',
    dayOverrides: {},
    capacity: 40,
    status: 'active',
    ...fields,
  };
}

export function buildCourseFields(fields) {
  return {
    title: 'Spoken English',
    details: '',
    facilities: [],
    startDate: '2030-02-01',
    enrollDeadline: '2030-01-25',
    coverUrl: null,
    status: 'open',
    ...fields,
  };
}

export function buildExamSetFields(fields) {
  return { title: 'Class test', date: '2027-01-07', itemIds: [], totalMarks: 20, split: null, ...fields };
}

export function buildMcqFields(fields) {
  return {
    topicId: 'topic',
    type: 'mcq',
    question: 'What is the unit of force?',
    options: ['Joule', 'Newton'],
    correctIndex: 1,
    marks: 1,
    ...fields,
  };
}

export function buildBannerFields(fields) {
  return {
    kind: 'ad',
    title: 'Book fair',
    text: '',
    imageKey: 'uploads/fair.png',
    courseId: null,
    linkUrl: 'https://example.com',
    activeFrom: '2027-01-01',
    activeTo: '2027-01-31',
    active: true,
    ...fields,
  };
}

export function buildScoreRow(student, score, fields) {
  return { studentId: student.id, base: null, status: 'scored', score, parts: null, remark: '', ...fields };
}

export function buildScoresInput({ batchId, examSetId, date }, rows) {
  return { batchId, examSetId, date, rows };
}

export function buildRosterRow(name, fields) {
  return { name, roll: null, phone: null, guardianPhone: null, ...fields };
}
