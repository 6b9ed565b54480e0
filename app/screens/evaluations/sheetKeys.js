import { getSheetId } from '@batchslate/functions/domain/sheets';

export function getSheetRoute({ batchId, examSetId, date }) {
  return { name: 'Sheet', params: examSetId ? { batchId, examSetId } : { batchId, date } };
}

export function openSheet(navigation, sheet) {
  const { name, params } = getSheetRoute(sheet);
  navigation.navigate(name, params);
}

export function getSheetDraftKey(sheetId) {
  return `Sheet&${sheetId}`;
}

export function getSheetQuery(sheet) {
  return ['sheetEvaluations', { batchId: sheet.batchId, sheetId: getSheetId(sheet) }];
}
