import { useMemo, useState } from 'react';
import { describeError } from '../services/errors';
import { pickTableFile } from '../services/files/pickFiles';
import { readTable } from '../utils/tableReader';
import { useAction } from './useAction';

const EMPTY_SOURCE = {
  pastedText: '',
  fileName: null,
  table: null,
  columns: null,
  error: null,
  skipsFirstRow: false,
};

/** Holds pasted cells or a picked CSV as a `table`, with the `columns` that the person can correct. */
export function useTableImport(guessColumns) {
  const [source, setSource] = useState(EMPTY_SOURCE);
  const action = useAction((error) => setSource({ ...EMPTY_SOURCE, pastedText: source.pastedText, error }));

  function loadText(text, fields) {
    try {
      const table = text.trim() || fields.fileName ? readTable(text) : null;
      setSource({ ...EMPTY_SOURCE, ...fields, table, columns: table && guessColumns(table) });
    } catch (error) {
      setSource({ ...EMPTY_SOURCE, ...fields, error: describeError(error) });
    }
  }

  async function loadFile() {
    const file = await pickTableFile();
    if (file) loadText(file.text, { fileName: file.name });
  }

  const table = useMemo(() => {
    if (!source.skipsFirstRow) return source.table;
    const [firstRow, ...rows] = source.table.rows;
    return { header: firstRow.cells, rows };
  }, [source.table, source.skipsFirstRow]);

  return {
    ...source,
    table,
    pasteText: (pastedText) => loadText(pastedText, { pastedText }),
    pickFile: () => action.run(loadFile),
    setColumn: (field, index) => setSource({ ...source, columns: { ...source.columns, [field]: index } }),
    setSkipsFirstRow: (skipsFirstRow) => setSource({ ...source, skipsFirstRow }),
  };
}
