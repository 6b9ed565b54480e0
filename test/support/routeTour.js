import { STACK_ROUTES, TAB_ROUTES } from '../../app/navigation/routes.js';
import { generateInstitute } from '../../dev/demo/generateInstitute.js';

export const ALL_ROUTES = { ...TAB_ROUTES, ...STACK_ROUTES };

const LONG_NAME = 'Mohammad Abdullah Al Mamun Chowdhury Shahriar মোহাম্মদ আবদুল্লাহ';

/**
 * Returns a demo institute and, for each route, `[params, text]`: the params that open it and a
 * text that it shows once its data has loaded.
 */
export function buildRouteTour(emailDomain) {
  const { dataset, staff } = generateInstitute({ seed: 7, batchCount: 4, studentCount: 48, emailDomain });
  const [batch, student, course, banner, item] = [
    'batches',
    'students',
    'courses',
    'banners',
    'contentItems',
  ].map((name) => dataset.listDocuments(name)[0]);
  dataset.addStudent(batch, { name: LONG_NAME });
  dataset.addBatch(course, { name: LONG_NAME, days: [1], room: batch.room });
  const examSetId = dataset.listDocuments('examSets').find(({ title }) => title === 'Weekly test 3').id;
  const [batchId, studentId, courseId, topicId] = [batch.id, student.id, course.id, item.topicId];

  const stops = {
    Home: [{}, 'Model test on Friday'],
    Batches: [{}, batch.code],
    Evaluations: [{}, '13 students'],
    Students: [{}, 'roll'],
    BatchDetail: [{ batchId }, student.name],
    BatchForm: [{ batchId }, 'is busy on Monday'],
    BatchHistory: [{ batchId }, 'Nothing has been recorded yet'],
    Handover: [{ staffId: staff.teacher.id }, 'Physics C'],
    Timetable: [{}, 'a week'],
    Sheets: [{ batchId }, '12 of 13 entered'],
    Sheet: [{ batchId, examSetId }, 'All saved'],
    BatchResults: [{ batchId }, student.name],
    Requests: [{}, 'Accept'],
    StudentDetail: [{ studentId }, 'Weekly test 3'],
    StudentForm: [{ studentId }, 'Save student'],
    NewStudentForm: [{ batchId }, 'Leave it empty'],
    RosterImport: [{ batchId }, 'Paste cells'],
    Courses: [{}, 'Spoken English'],
    CourseDetail: [{ courseId }, 'Chemistry'],
    CourseForm: [{ courseId }, 'It has Physics, Chemistry'],
    Content: [{}, '2 chapters'],
    CurriculumForm: [{ courseId }, 'Save subject'],
    TopicContent: [{ courseId, topicId }, item.title],
    ContentDetail: [{ topicId, itemId: item.id }, 'Open document'],
    ContentForm: [{ topicId }, 'Choose file'],
    Exams: [{}, '2 chapters'],
    TopicQuestions: [{ courseId, topicId }, 'Newton'],
    ExamItemForm: [{ topicId }, 'Add option'],
    ExamSetForm: [{ batchId }, 'Total marks'],
    Announcements: [{}, 'Bring your admit card'],
    AnnouncementForm: [{}, '0 / 1,000'],
    Banners: [{}, 'Shown on Home'],
    BannerDetail: [{ bannerId: banner.id }, 'See HSC Science'],
    BannerForm: [{ bannerId: banner.id }, 'Change picture'],
    Export: [{}, '49 rows'],
    Staff: [{}, staff.teacher.email],
    StaffForm: [{ staffId: staff.teacher.id }, 'every batch that they teach'],
    AuditLog: [{}, 'sent the announcement'],
    Settings: [{}, 'weeks start on Monday'],
    InstituteForm: [{}, 'Choose logo'],
    UnsentWork: [{}, 'Everything has reached the server'],
  };
  return { dataset, staff, stops };
}

export function buildPath(routeName, params = {}) {
  const queryParams = new URLSearchParams(params);
  const path = ALL_ROUTES[routeName].path.replace(/:(\w+)/g, (_, name) => {
    queryParams.delete(name);
    return params[name];
  });
  return `/${path}?${queryParams}`;
}
