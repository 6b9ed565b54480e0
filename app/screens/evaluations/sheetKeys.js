import { getSheetId } from '@batchslate/functions/domain/sheets';

export function getSheetRoute({ batchId, examSetId, date }) {
  return { name: 'Sheet', params: examSetId ? { batchId, examSetId } : { batchId, date } };
}

export function openSheet(navigation, sheet) {
  const { name, params } = getSheetRoute(sheet);
  navigation.navigate(name, params);
}

/** A test can move to another batch, whose students are not those of the draft. */
export function getSheetDraftKey({ batchId, id }) {
  return `Sheet&${batchId}&${id}`;
}

export function getSheetQuery(sheet) {
  return ['sheetEvaluations', { batchId: sheet.batchId, sheetId: getSheetId(sheet) }];
}
