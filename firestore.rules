rules_version = '2';

// Everything is denied unless allowed below. Clients write only the three collections whose
// documents have an author; every other write is a command in functions/commands.
service cloud.firestore {
  match /databases/{database}/documents {
    function getData(collectionName, id) {
      return get(/databases/$(database)/documents/$(collectionName)/$(id)).data;
    }

    // Role and scope come from the Staff record, because a token's claim can be an hour old.
    function getCaller() {
      return getData('staff', request.auth.uid);
    }

    function isCaller(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isStaffOf(staff, data) {
      return staff.active && staff.instituteId == data.instituteId;
    }

    function isAdmin(staff) {
      return staff.role in ['super_admin', 'admin'];
    }

    function isTeacherOrAbove(staff) {
      return staff.role in ['super_admin', 'admin', 'teacher'];
    }

    function canAccessBatch(data, batchIdField) {
      let staff = getCaller();
      return isStaffOf(staff, data) && (isAdmin(staff) || data[batchIdField] in staff.batchIds);
    }

    function canAccessAnyBatch(data) {
      let staff = getCaller();
      return isStaffOf(staff, data) && (isAdmin(staff) || data.batchIds.hasAny(staff.batchIds));
    }

    function isInstituteStaff() {
      return isStaffOf(getCaller(), resource.data);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isMarks(value, maxMarks) {
      return value >= 0 && value <= maxMarks && math.abs(value * 100.0 - math.round(value * 100.0)) < 0.000001;
    }

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function isOwnWrite(data, id, ownerField) {
      return data[ownerField] == request.auth.uid
        && data.id == id
        && data.correctedBy == null
        && data.updatedAt == request.time
        && data.saveId.matches('[A-Za-z0-9-]{1,64}');
    }

    function isFirstVersion(data) {
      return data.createdAt == request.time && data.baseUpdatedAt == null;
    }

    function isNextVersion(data, stored, ownerField) {
      return stored[ownerField] == request.auth.uid
        && stored.correctedBy == null
        && data.baseUpdatedAt == stored.updatedAt
        && data.createdAt == stored.createdAt;
    }

    function isOwnTopicItem(data, id) {
      let staff = getCaller();
      let topic = getData('curriculum', data.topicId);
      return isOwnWrite(data, id, 'createdBy')
        && id.matches('[A-Za-z0-9-]{1,64}')
        && isStaffOf(staff, data)
        && isTeacherOrAbove(staff)
        && topic.instituteId == data.instituteId
        && topic.level == 'topic';
    }

    match /institutes/{id} {
      allow read: if isInstituteStaff();
    }

    match /staff/{id} {
      allow get: if isCaller(id);
      allow read: if isInstituteStaff();
    }

    match /courses/{id} {
      allow read: if isInstituteStaff();
    }

    match /curriculum/{id} {
      allow read: if isInstituteStaff();
    }

    match /banners/{id} {
      allow read: if isInstituteStaff();
    }

    match /batches/{id} {
      allow read: if canAccessBatch(resource.data, 'id');
    }

    match /rosters/{id} {
      allow read: if canAccessBatch(resource.data, 'id');
    }

    match /enrollments/{id} {
      allow read: if canAccessBatch(resource.data, 'batchId');
    }

    match /examSets/{id} {
      allow read: if canAccessBatch(resource.data, 'batchId');
    }

    match /students/{id} {
      allow read: if canAccessAnyBatch(resource.data);
    }

    match /joinRequests/{id} {
      allow read: if isCaller(resource.data.authUserId);
      allow read: if canAccessBatch(resource.data, 'batchId');
    }

    match /notifications/{id} {
      // A staff recipient must still be active; a student has no Staff record.
      allow read: if isCaller(resource.data.authUserId)
        && (!exists(/databases/$(database)/documents/staff/$(request.auth.uid)) || getCaller().active);
    }

    match /announcements/{id} {
      allow read: if isInstituteStaff() && resource.data.audience == 'all';
      allow read: if canAccessAnyBatch(resource.data);
    }

    match /auditLogs/{id} {
      allow read: if isInstituteStaff() && isAdmin(getCaller());
    }

    // A write batch may look up 20 documents in all, so every row uses the same three:
    // the Staff record, the roster and the exam set.
    match /evaluations/{id} {
      function hasValidParts(data, split) {
        return data.parts == null
          || (data.parts.size() == 2
            && isMarks(data.parts.creative, split.creative)
            && isMarks(data.parts.mcq, split.mcq)
            && math.abs(data.parts.creative + data.parts.mcq - data.score) < 0.001);
      }

      function hasValidScore(data, totalMarks, split) {
        return data.status == 'scored'
          ? isMarks(data.score, totalMarks) && hasValidParts(data, split)
          : data.status in ['absent', 'blank'] && data.score == null && data.parts == null;
      }

      function fitsGeneralSheet(data) {
        return data.sheetId == 'general-' + data.batchId + '-' + data.date
          && data.date.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && hasValidScore(data, 100, null);
      }

      function fitsExamSet(data, examSet) {
        return [data.sheetId, data.batchId, data.date] == [examSet.id, examSet.batchId, examSet.date]
          && hasValidScore(data, examSet.totalMarks, examSet.split);
      }

      function isValidEvaluation(data) {
        let roster = getData('rosters', data.batchId);
        // Each of the 18 fields is read by these rules, so the count excludes any other field.
        return data.size() == 18
          && isOwnWrite(data, id, 'evaluatedBy')
          && id == data.sheetId + '_' + data.studentId
          && canAccessBatch(data, 'batchId')
          && roster.instituteId == data.instituteId
          && data.studentId in roster.members
          && isText(data.remark, 0, 500)
          && (data.examSetId == null
            ? fitsGeneralSheet(data)
            : fitsExamSet(data, getData('examSets', data.examSetId)));
      }

      function appendsToHistory(data, stored) {
        return data.history == stored.history.concat([{
          'status': stored.status,
          'score': stored.score,
          'parts': stored.parts,
          'remark': stored.remark,
          'saveId': stored.saveId,
          'by': stored.evaluatedBy,
          'at': stored.updatedAt
        }]);
      }

      allow read: if canAccessBatch(resource.data, 'batchId');
      allow create: if isFirstVersion(request.resource.data)
        && request.resource.data.history == []
        && isValidEvaluation(request.resource.data);
      allow update: if isNextVersion(request.resource.data, resource.data, 'evaluatedBy')
        && appendsToHistory(request.resource.data, resource.data)
        && isValidEvaluation(request.resource.data);
    }

    match /examItems/{id} {
      function hasValidOption(options, index) {
        return index >= options.size() || (isText(options[index], 1, 500) && options[index].trim() != '');
      }

      function isValidMcq(data) {
        let options = data.options;
        return options is list && options.size() >= 2 && options.size() <= 6
          && hasValidOption(options, 0) && hasValidOption(options, 1) && hasValidOption(options, 2)
          && hasValidOption(options, 3) && hasValidOption(options, 4) && hasValidOption(options, 5)
          && data.correctIndex is int && data.correctIndex >= 0 && data.correctIndex < options.size();
      }

      function isValidExamItem(data) {
        return hasExactKeys(data, [
            'id', 'instituteId', 'createdBy', 'correctedBy', 'createdAt', 'updatedAt', 'baseUpdatedAt', 'saveId',
            'topicId', 'type', 'question', 'options', 'correctIndex', 'marks'
          ])
          && isOwnTopicItem(data, id)
          && isText(data.question, 1, 10000)
          && data.marks > 0 && isMarks(data.marks, 100)
          && (data.type == 'mcq'
            ? isValidMcq(data)
            : data.type == 'creative' && data.options == [] && data.correctIndex == null);
      }

      allow read: if isInstituteStaff() && isTeacherOrAbove(getCaller());
      allow create: if isFirstVersion(request.resource.data) && isValidExamItem(request.resource.data);
      allow update: if isNextVersion(request.resource.data, resource.data, 'createdBy')
        && isValidExamItem(request.resource.data);
    }

    match /contentItems/{id} {
      function hasValidSource(data, link, unusedLink, maxMegabytes) {
        return unusedLink == null
          && (link == null || (isText(link, 1, 2000) && link.matches('https://[^ ]+') && data.fileKey == null))
          && (data.fileKey == null || isText(data.fileKey, 1, 2000))
          && (data.fileName == null || isText(data.fileName, 1, 500))
          && data.sizeBytes is int && data.sizeBytes >= 0 && data.sizeBytes <= maxMegabytes * 1024 * 1024
          && (!data.published || (data.batchIds.size() > 0 && (link != null || data.fileKey != null)));
      }

      function canTargetBatches(data) {
        return isAdmin(getCaller()) || getCaller().batchIds.hasAll(data.batchIds);
      }

      function isValidContentItem(data) {
        return hasExactKeys(data, [
            'id', 'instituteId', 'createdBy', 'correctedBy', 'createdAt', 'updatedAt', 'baseUpdatedAt', 'saveId',
            'topicId', 'type', 'title', 'description', 'fileKey', 'fileName', 'sizeBytes', 'videoUrl',
            'documentUrl', 'batchIds', 'published', 'order'
          ])
          && isOwnTopicItem(data, id)
          && isText(data.title, 1, 120)
          && isText(data.description, 0, 10000)
          && data.published is bool
          && data.order is int
          && data.batchIds is list && data.batchIds.size() <= 1000
          && canTargetBatches(data)
          && (data.type == 'video'
            ? hasValidSource(data, data.videoUrl, data.documentUrl, 500)
            : data.type == 'document' && hasValidSource(data, data.documentUrl, data.videoUrl, 50));
      }

      allow read: if isInstituteStaff() && isCaller(resource.data.createdBy);
      allow read: if canAccessAnyBatch(resource.data);
      allow create: if isFirstVersion(request.resource.data) && isValidContentItem(request.resource.data);
      allow update: if isNextVersion(request.resource.data, resource.data, 'createdBy')
        && request.resource.data.order == resource.data.order
        && canTargetBatches(resource.data)
        && isValidContentItem(request.resource.data);
    }
  }
}
