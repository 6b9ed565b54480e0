/** Route name → its link `path` and the `permission` that it needs. screens/index.js has the components. */
export const TAB_ROUTES = {
  Home: { path: '' },
  Batches: { path: 'batches' },
  Evaluations: { path: 'evaluations' },
  Students: { path: 'students' },
};

export const STACK_ROUTES = {
  BatchDetail: { path: 'batch/:batchId' },
  BatchForm: { path: 'batch-form', permission: 'manageBatches' },
  BatchHistory: { path: 'batch/:batchId/history', permission: 'viewAuditLog' },
  Handover: { path: 'handover/:staffId', permission: 'manageBatches' },
  Timetable: { path: 'timetable' },

  Sheets: { path: 'batch/:batchId/sheets' },
  Sheet: { path: 'batch/:batchId/sheet' },
  BatchResults: { path: 'batch/:batchId/results' },

  Requests: { path: 'requests' },
  StudentDetail: { path: 'student/:studentId' },
  StudentForm: { path: 'student/:studentId/edit', permission: 'editStudents' },
  NewStudentForm: { path: 'batch/:batchId/new-student', permission: 'enrollStudents' },
  RosterImport: { path: 'batch/:batchId/import', permission: 'enrollStudents' },

  Courses: { path: 'courses' },
  CourseDetail: { path: 'course/:courseId' },
  CourseForm: { path: 'course-form', permission: 'manageCourses' },
  Content: { path: 'content' },
  CurriculumForm: { path: 'curriculum-form/:courseId', permission: 'manageContent' },
  TopicContent: { path: 'content/:courseId/:topicId' },
  ContentDetail: { path: 'content-item/:topicId/:itemId' },
  ContentForm: { path: 'content-form/:topicId', permission: 'manageContent' },
  Exams: { path: 'exams', permission: 'manageExams' },
  TopicQuestions: { path: 'questions/:courseId/:topicId', permission: 'manageExams' },
  ExamItemForm: { path: 'question-form/:topicId', permission: 'manageExams' },
  ExamSetForm: { path: 'test-form', permission: 'manageExams' },

  Announcements: { path: 'announcements' },
  AnnouncementForm: { path: 'announcement-form', permission: 'sendAnnouncements' },
  Banners: { path: 'banners', permission: 'manageBanners' },
  BannerDetail: { path: 'banner/:bannerId' },
  BannerForm: { path: 'banner-form', permission: 'manageBanners' },
  Export: { path: 'export', permission: 'exportData' },

  Staff: { path: 'staff', permission: 'manageStaff' },
  StaffForm: { path: 'staff-form', permission: 'manageStaff' },
  AuditLog: { path: 'audit-log', permission: 'viewAuditLog' },
  Settings: { path: 'settings' },
  InstituteForm: { path: 'settings/institute', permission: 'manageInstitute' },
  UnsentWork: { path: 'waiting-to-sync' },
};

function mapPaths(routes) {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const LINKING = {
  prefixes: ['batchslate://'],
  config: {
    screens: {
      Main: {
        initialRouteName: 'Tabs',
        screens: { Tabs: { screens: mapPaths(TAB_ROUTES) }, ...mapPaths(STACK_ROUTES) },
      },
    },
  },
};
