import { useState } from 'react';
import { View } from 'react-native';
import { toggleItem } from '@batchslate/functions/domain/collections';
import { findExportBlocker } from '@batchslate/functions/domain/exports';
import { LIMITS } from '@batchslate/functions/domain/limits';
import { formatCount } from '@batchslate/functions/domain/text';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { SegmentedField } from '../../components/form/SegmentedField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { LabelButton } from '../../components/LabelButton';
import { ProgressLine } from '../../components/ProgressLine';
import { Screen, ScrollBody } from '../../components/Screen';
import { ScreenGate } from '../../components/ScreenGate';
import { StatusLine } from '../../components/StatusLine';
import { LAYOUT } from '../../constants/theme';
import { useDocuments } from '../../hooks/useDocuments';
import { useBatchFilter } from '../../hooks/useSharedFilters';
import { EXPORT_TABLES } from './exportTables';
import { useTableExport } from './useTableExport';

const FORMAT_LABELS = { csv: 'CSV', json: 'JSON', pdf: 'PDF' };
const TABLE_OPTIONS = Object.entries(EXPORT_TABLES).map(([value, { label }]) => ({ value, label }));

function ExportForm({ initialBatchId }) {
  const batchOptions = useBatchFilter().options;
  const [tableName, setTableName] = useState(initialBatchId ? 'roster' : 'students');
  const [batchId, setBatchId] = useState(initialBatchId);
  const [omittedColumns, setOmittedColumns] = useState([]);
  const [format, setFormat] = useState('csv');
  const [typedTitle, setTypedTitle] = useState(null);
  const { rowCount, loadedRowCount, isRunning, disabledReason, exportTable } = useTableExport({
    tableName,
    batchId,
  });

  const table = EXPORT_TABLES[tableName];
  const isRoster = tableName === 'roster';
  const batchName = batchOptions.find(({ value }) => value === batchId)?.label;
  const title = typedTitle ?? (isRoster && batchName ? `${batchName} roster` : table.label);
  const columns = table.columns.filter((column) => !omittedColumns.includes(column));

  function findBlocker() {
    if (isRoster && !batchName) return 'Choose a batch';
    if (!title.trim()) return 'Enter a title';
    return findExportBlocker({ format, columnCount: columns.length, rowCount });
  }

  function changeTable(nextTableName) {
    setTableName(nextTableName);
    setOmittedColumns([]);
  }

  const footer = (
    <>
      {isRunning && (
        <ProgressLine
          label={`Read ${formatCount(loadedRowCount, 'row')}`}
          fraction={rowCount ? loadedRowCount / rowCount : 0}
        />
      )}
      {!isRunning && rowCount !== undefined && (
        <StatusLine
          tone="info"
          icon="grid-outline"
          message={`${formatCount(rowCount, 'row')}, ${formatCount(columns.length, 'column')}`}
        />
      )}
      <LabelButton
        icon="share-outline"
        label={`Export ${FORMAT_LABELS[format]}`}
        isBusy={isRunning}
        disabledReason={disabledReason ?? findBlocker()}
        onPress={() => exportTable({ format, title: title.trim(), columns })}
      />
    </>
  );
  return (
    <Screen title="Export" subtitle="A table as CSV, JSON or PDF" footer={footer}>
      <ScrollBody>
        <SelectField label="Table" options={TABLE_OPTIONS} value={tableName} onChange={changeTable} />
        {isRoster && (
          <SelectField label="Batch" options={batchOptions} value={batchId} onChange={setBatchId} />
        )}
        <Field label="Columns">
          <View style={LAYOUT.wrap}>
            {table.columns.map((column) => (
              <Chip
                key={column}
                label={column}
                isSelected={columns.includes(column)}
                onPress={() => setOmittedColumns(toggleItem(omittedColumns, column))}
              />
            ))}
          </View>
        </Field>
        <SegmentedField label="Format" labels={FORMAT_LABELS} value={format} onChange={setFormat} />
        <TextField label="Title" maxLength={LIMITS.nameLength} value={title} onChange={setTypedTitle} />
      </ScrollBody>
    </Screen>
  );
}

export function ExportScreen({ batchId = null }) {
  return (
    <ScreenGate title="Export" queries={[useDocuments('batches'), useDocuments('staff')]}>
      <ExportForm initialBatchId={batchId} />
    </ScreenGate>
  );
}
