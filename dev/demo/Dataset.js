import { randomInt, randomUUID } from 'node:crypto';
import { AUTHORED_TYPES, buildAuthoredDocument } from '@batchslate/functions/domain/authoredDocuments';
import { generateBatchCode } from '@batchslate/functions/domain/batchCodes';
import { getChildLevel } from '@batchslate/functions/domain/curriculum';
import { addDays, getZonedDateTime } from '@batchslate/functions/domain/dates';
import { hasRevisions } from '@batchslate/functions/domain/revisions';
import { buildMember, getEnrollmentId } from '@batchslate/functions/domain/rosters';
import { listInstructorIds, listResourceKeys } from '@batchslate/functions/domain/schedule';
import { buildStaffScope } from '@batchslate/functions/domain/staffScope';

/** One institute's documents in memory. Each `add` method keeps the denormalized fields in step. */
export class Dataset {
  constructor({ id = randomUUID(), ...instituteFields } = {}) {
    this.instituteId = id;
    this.entries = [];
    this.rostersByBatchId = new Map();
    this.staffById = new Map();
    this.institute = this.addRecord('institutes', {
      id,
      name: 'Northgate Academy',
      logoUrl: null,
      timeZone: 'Asia/Dhaka',
      weekStartsOn: 1,
      ...instituteFields,
    });
    this.today = getZonedDateTime(new Date(), this.institute.timeZone).date;
  }

  getDate(dayOffset) {
    return addDays(this.today, dayOffset);
  }

  listDocuments(collection) {
    return this.entries.filter((entry) => entry.collection === collection).map((entry) => entry.document);
  }

  addDocument(collection, fields) {
    const document = { id: randomUUID(), instituteId: this.instituteId, ...fields };
    if (hasRevisions(collection)) document.revision = 1;
    this.entries.push({ collection, document });
    return document;
  }

  addRecord(collection, fields) {
    return this.addDocument(collection, {
      createdAt: new Date(),
      updatedAt: new Date(),
      updatedBy: null,
      saveId: randomUUID(),
      ...fields,
    });
  }

  addAuthoredDocument(type, author, input) {
    const [change] = type.listChanges(input);
    const document = buildAuthoredDocument(type, {
      change,
      stored: null,
      staff: author,
      saveId: randomUUID(),
      timestamp: new Date(),
    });
    return this.addDocument(type.collection, document);
  }

  addStaff({ id = randomUUID(), grantedBatchIds = [], ...fields }) {
    const scope = buildStaffScope({ taughtBatchIds: [], grantedBatchIds });
    const staff = this.addRecord('staff', {
      id,
      authUserId: id,
      name: 'Staff Member',
      email: `${id}@example.com`,
      active: true,
      ...scope,
      ...fields,
    });
    this.staffById.set(id, staff);
    return staff;
  }

  grantBatch(staff, batch) {
    Object.assign(
      staff,
      buildStaffScope({ ...staff, grantedBatchIds: [...staff.grantedBatchIds, batch.id] }),
    );
  }

  addCourse(fields) {
    return this.addRecord('courses', {
      title: 'HSC Science',
      details: '',
      facilities: [],
      startDate: this.getDate(30),
      enrollDeadline: this.getDate(23),
      coverUrl: null,
      status: 'open',
      ...fields,
    });
  }

  addBatch(course, fields) {
    const batch = this.addRecord('batches', {
      courseId: course.id,
      name: 'Physics A',
      code: generateBatchCode(randomInt),
      days: [1, 4],
      startTime: '16:00',
      endTime: '17:30',
      instructorIds: [],
      room: '',
      dayOverrides: {},
      capacity: 40,
      status: 'active',
      enrolledCount: 0,
      examSetsVersion: null,
      ...fields,
    });
    batch.resourceKeys = listResourceKeys(batch);
    this.rostersByBatchId.set(batch.id, this.addDocument('rosters', { id: batch.id, members: {} }));
    for (const staff of listInstructorIds(batch).map((id) => this.staffById.get(id))) {
      Object.assign(
        staff,
        buildStaffScope({ ...staff, taughtBatchIds: [...staff.taughtBatchIds, batch.id] }),
      );
    }
    return batch;
  }

  enrollStudent(batch, student, joinedOn = this.getDate(-120)) {
    batch.enrolledCount += 1;
    student.batchIds.push(batch.id);
    this.rostersByBatchId.get(batch.id).members[student.id] = buildMember(student, {
      roll: String(batch.enrolledCount),
      joinedOn,
    });
    this.addDocument('enrollments', {
      id: getEnrollmentId(batch.id, student.id),
      batchId: batch.id,
      studentId: student.id,
      joinedAt: new Date(joinedOn),
    });
  }

  addStudent(batch, fields) {
    const student = this.addRecord('students', {
      name: 'Ayesha Siddiqua',
      phone: null,
      guardianPhone: null,
      authUserId: null,
      batchIds: [],
      ...fields,
    });
    this.enrollStudent(batch, student);
    return student;
  }

  addRequest(batch, fields) {
    return this.addDocument('joinRequests', {
      batchId: batch.id,
      studentId: randomUUID(),
      authUserId: randomUUID(),
      name: 'Rafi Ahmed',
      phone: null,
      codeUsed: batch.code,
      status: 'pending',
      reason: null,
      decidedBy: null,
      createdAt: new Date(),
      decidedAt: null,
      ...fields,
    });
  }

  addExamSet(batch, fields) {
    const examSet = this.addRecord('examSets', {
      batchId: batch.id,
      title: 'Weekly test',
      date: this.today,
      itemIds: [],
      itemMarks: {},
      totalMarks: 20,
      split: null,
      ...fields,
    });
    batch.examSetsVersion = examSet.saveId;
    return examSet;
  }

  /** A null `score` is an absence. */
  addEvaluation({ batchId, examSetId, date }, student, author, { score, parts = null, remark = '' }) {
    const row = { studentId: student.id, status: score === null ? 'absent' : 'scored', score, parts, remark };
    return this.addAuthoredDocument(AUTHORED_TYPES.saveEvaluations, author, {
      batchId,
      examSetId,
      date,
      rows: [row],
    });
  }

  addCurriculumNode(course, parent, fields) {
    return this.addRecord('curriculum', {
      courseId: course.id,
      parentId: parent?.id ?? null,
      level: getChildLevel(parent),
      order: 0,
      ...fields,
    });
  }

  addExamItem(topic, author, fields) {
    const defaults = {
      topicId: topic.id,
      type: 'creative',
      question: 'State the first law of motion.',
      options: [],
      correctIndex: null,
      marks: 10,
    };
    return this.addAuthoredDocument(AUTHORED_TYPES.saveExamItem, author, {
      id: randomUUID(),
      fields: { ...defaults, ...fields },
    });
  }

  addContentItem(topic, author, fields) {
    const defaults = {
      topicId: topic.id,
      type: 'document',
      title: 'Class notes',
      description: '',
      fileKey: null,
      fileName: null,
      sizeBytes: 0,
      videoUrl: null,
      documentUrl: 'https://example.com/notes.pdf',
      batchIds: [],
      published: false,
      order: 0,
    };
    return this.addAuthoredDocument(AUTHORED_TYPES.saveContentItem, author, {
      id: randomUUID(),
      fields: { ...defaults, ...fields },
    });
  }

  addAnnouncement(sender, fields) {
    return this.addRecord('announcements', {
      title: 'Model test on Friday',
      body: 'Bring your admit card and a calculator.',
      audience: 'all',
      batchIds: [],
      sentBy: sender.id,
      status: 'sent',
      sentAt: new Date(),
      recipientCount: 0,
      isPushed: true,
      ...fields,
    });
  }

  addBanner(fields) {
    return this.addRecord('banners', {
      kind: 'ad',
      title: 'Science fair',
      text: '',
      imageKey: 'demo/fair.png',
      courseId: null,
      linkUrl: 'https://example.com/fair',
      activeFrom: this.getDate(-7),
      activeTo: this.getDate(60),
      order: 0,
      active: true,
      ...fields,
    });
  }
}
