import { rosterRowSchema } from '@batchslate/functions/domain/schemas/students';
import { guessIdentityColumns, isColumnOf, isPhoneLike, listHeadedColumns } from './tableColumns.js';
import { createTableProblem, interpretRows, readTableFile } from './tableReader.js';

export const ROSTER_COLUMN_LABELS = {
  roll: 'Roll',
  name: 'Name',
  lastName: 'Last name',
  phone: 'Phone',
  guardianPhone: 'Guardian phone',
};

const NO_VALUE_PATTERN = /^(n\/?a|none|nil|null|[-–—]+)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;

export function guessRosterColumns(table) {
  const unheadedPhones = table.header
    ? []
    : listHeadedColumns(table, null).filter((index) => isColumnOf(table, index, isPhoneLike));
  const findColumn = (field) => listHeadedColumns(table, field)[0] ?? unheadedPhones.shift() ?? null;
  return {
    ...guessIdentityColumns(table),
    phone: findColumn('phone'),
    guardianPhone: findColumn('guardianPhone'),
  };
}

function readRosterRow(texts) {
  const [roll, phone, guardianPhone] = [texts.roll, texts.phone, texts.guardianPhone].map((text) =>
    text.replace(NO_VALUE_PATTERN, ''),
  );
  const damagedText = [roll, phone, guardianPhone].find((text) => SCIENTIFIC_NOTATION_PATTERN.test(text));
  if (damagedText) {
    return {
      error: `The spreadsheet turned a number into ${damagedText}. Format that column as text and type it again.`,
    };
  }

  const { data, error } = rosterRowSchema.safeParse({ name: texts.name, roll, phone, guardianPhone });
  if (data) return data;
  const [{ path, message }] = error.issues;
  return { error: `${ROSTER_COLUMN_LABELS[path[0]]}: ${message}` };
}

export function interpretRoster(table, columns) {
  if (columns.name === null) {
    return createTableProblem('No column of names was found. Choose it under Columns.');
  }
  return interpretRows(table, columns, readRosterRow);
}

export function readRoster(bytes) {
  return readTableFile(bytes, (table) => interpretRoster(table, guessRosterColumns(table)));
}
