import { HOUR_MS } from '@batchslate/functions/domain/dates';

const SYLLABUS = {
  Physics: { Mechanics: ['Laws of motion', 'Work and energy'], Waves: ['Sound'] },
  Chemistry: { 'Atomic structure': ['Electron shells', 'Isotopes'] },
};

function addTopicItems(dataset, { topic, teacher, batch }) {
  const published = { batchIds: [batch.id], published: true };
  dataset.addContentItem(topic, teacher, {
    ...published,
    title: `${topic.title}: class notes`,
    description: 'Worked examples and practice problems.',
  });
  dataset.addContentItem(topic, teacher, {
    title: `${topic.title}: recorded class`,
    type: 'video',
    documentUrl: null,
    videoUrl: 'https://example.com/recorded-class',
    batchIds: [batch.id],
    order: 1,
  });
  dataset.addExamItem(topic, teacher, {
    question: `Explain ${topic.title.toLowerCase()} with two everyday examples.`,
  });
  dataset.addExamItem(topic, teacher, {
    type: 'mcq',
    question: 'Which of these is the SI unit of force?',
    options: ['Joule', 'Newton', 'Watt', 'Pascal'],
    correctIndex: 1,
    marks: 1,
  });
}

export function addSyllabus(dataset, { course, teacher, batch }) {
  Object.entries(SYLLABUS).forEach(([subjectTitle, chapters], subjectOrder) => {
    const subject = dataset.addCurriculumNode(course, null, { title: subjectTitle, order: subjectOrder });
    Object.entries(chapters).forEach(([chapterTitle, topicTitles], chapterOrder) => {
      const chapter = dataset.addCurriculumNode(course, subject, {
        title: chapterTitle,
        order: chapterOrder,
      });
      topicTitles.forEach((title, order) => {
        addTopicItems(dataset, {
          topic: dataset.addCurriculumNode(course, chapter, { title, order }),
          teacher,
          batch,
        });
      });
    });
  });
}

export function addOutreach(dataset, { course, admin, batch }) {
  dataset.addBanner({
    kind: 'course',
    title: 'Admissions are open',
    text: 'Small batches and a test every week.',
    imageKey: 'demo/admissions.png',
    courseId: course.id,
    linkUrl: null,
  });
  dataset.addBanner({ text: 'Bring a project and meet the judges.', order: 1 });

  const recipientCount = dataset.listDocuments('students').length + dataset.staffById.size;
  const announcements = [
    { audience: 'batches', batchIds: [batch.id], recipientCount: batch.enrolledCount },
    {
      title: 'Guardians’ meeting next week',
      body: 'Report cards will be handed out at the front desk.',
      recipientCount,
    },
    {
      title: 'Library hours extended',
      body: 'The reading room now stays open until 9 in the evening.',
      recipientCount,
    },
  ];
  announcements.forEach((fields, index) => {
    const sentAt = new Date(Date.now() - (2 + index * 40) * HOUR_MS);
    const { id, title } = dataset.addAnnouncement(admin, { ...fields, createdAt: sentAt, sentAt });
    dataset.addDocument('auditLogs', {
      staffId: admin.id,
      action: 'announce',
      entity: 'announcements',
      entityId: id,
      summary: `sent the announcement “${title}”`,
      at: sentAt,
    });
  });
}
