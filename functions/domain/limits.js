export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  batchCapacity: 1000,
  batchInstructors: 20,
  rosterMembers: 2000,
  courseListItems: 50,
  optionLength: 500,
  logoDataUrlLength: 400000,
  nameLength: 120,
  rollLength: 20,
  remarkLength: 500,
  longTextLength: 10000,
  linkLength: 2000,
  examSetItems: 200,
  itemMarks: 100,
  generalTotalMarks: 100,
  announcementTitleLength: 80,
  announcementBodyLength: 1000,
  pdfRows: 5000,
  importBytes: 5 * MEGABYTE,
  imageBytes: 5 * MEGABYTE,
  documentBytes: 50 * MEGABYTE,
  videoBytes: 500 * MEGABYTE,
  // Firestore's maximum for "in" and "array-contains-any".
  queryValues: 30,
  requestLifetimeDays: 30,
  wrongJoinCodesPerHour: 10,
};

export const SIGN_IN_LIMITS = {
  codeLength: 6,
  codeLifetimeMinutes: 10,
  attemptsPerCode: 5,
  codesPerHour: 5,
  resendIntervalSeconds: 30,
  wrongAttemptsPerDay: 20,
};
