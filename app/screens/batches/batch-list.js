import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { sortByText } from '@batchslate/functions/domain/collections';
import { listInstructorIds } from '@batchslate/functions/domain/schedule';
import { formatCount, formatNumber } from '@batchslate/functions/domain/text';
import { FilterChips, SearchAndFilterBar } from '../../components/Filters';
import { LabelButton } from '../../components/LabelButton';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { HeaderButton } from '../../components/ScreenHeader';
import { useDocuments } from '../../hooks/useDocuments';
import { useDocumentsById, useInstitute } from '../../hooks/useLookups';
import { useSearch } from '../../hooks/useSearch';
import { usePermission } from '../../hooks/useSession';
import { useCourseFilter, useInstructorFilter } from '../../hooks/useSharedFilters';
import { buildDayOptions, convertLabelsToOptions } from '../../utils/options';
import { getBatchSearchText } from '../../utils/search';
import { BatchCard } from './BatchCard';
import { BATCH_STATUS_LABELS } from './batchLabels';
import { useBatchBadges } from './useBatchBadges';

function matchesFilters(batch, { courseId, instructorId, day, status }) {
  return (
    (!courseId || batch.courseId === courseId) &&
    (!day || batch.days.includes(day)) &&
    (!status || batch.status === status) &&
    (!instructorId || listInstructorIds(batch).includes(instructorId))
  );
}

export function BatchListScreen() {
  const navigation = useNavigation();
  const canManage = usePermission('manageBatches');
  const { weekStartsOn } = useInstitute();
  const batches = useDocuments('batches');
  const coursesById = useDocumentsById('courses');
  const staffById = useDocumentsById('staff');
  const listBadges = useBatchBadges();

  const [values, setValues] = useState({ status: 'active' });
  const filters = [
    useCourseFilter(),
    useInstructorFilter(),
    { key: 'day', label: 'Day', options: buildDayOptions(weekStartsOn) },
    { key: 'status', label: 'Status', options: convertLabelsToOptions(BATCH_STATUS_LABELS) },
  ];
  const filterProps = { filters, values, onChange: setValues };
  const sortedBatches = useMemo(() => sortByText(batches.documents, 'name'), [batches.documents]);
  const search = useSearch(sortedBatches, getBatchSearchText);
  const shownBatches = useMemo(
    () => search.results.filter((batch) => matchesFilters(batch, values)),
    [search.results, values],
  );
  const hiddenMatchCount = search.searchText.trim() ? search.results.length - shownBatches.length : 0;
  const activeCount = batches.documents.filter((batch) => batch.status === 'active').length;
  const hasBatches = batches.documents.length > 0;
  const renderBatch = useCallback(
    (batch) => (
      <BatchCard
        batch={batch}
        courseTitle={coursesById.get(batch.courseId)?.title}
        listBadges={listBadges}
        staffById={staffById}
        weekStartsOn={weekStartsOn}
      />
    ),
    [coursesById, listBadges, staffById, weekStartsOn],
  );

  return (
    <Screen
      title="Batches"
      subtitle={batches.status === 'ready' && `${formatNumber(activeCount)} active`}
      actions={
        <HeaderButton icon="calendar" label="Timetable" onPress={() => navigation.navigate('Timetable')} />
      }
      headerContent={<SearchAndFilterBar search={search} placeholder="Name or code" {...filterProps} />}
    >
      <RecordList
        queries={[batches]}
        items={shownBatches}
        isFiltered={hasBatches}
        header={
          hasBatches && <FilterChips {...filterProps} summary={formatCount(shownBatches.length, 'batch')} />
        }
        footer={
          hiddenMatchCount > 0 && (
            <LabelButton
              variant="secondary"
              label={`Show ${formatCount(hiddenMatchCount, 'match')} that the filters hide`}
              onPress={() => setValues({})}
            />
          )
        }
        empty={{
          icon: 'albums-outline',
          message: canManage ? 'No batches yet. Add your first one.' : 'No batch is assigned to you yet.',
        }}
        addAction={canManage && { label: 'Add batch', onPress: () => navigation.navigate('BatchForm') }}
        renderItem={renderBatch}
      />
    </Screen>
  );
}
