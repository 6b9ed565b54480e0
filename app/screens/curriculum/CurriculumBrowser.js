import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { canEditCurriculum } from '@batchslate/functions/domain/content';
import { getChildLevel, listAncestry } from '@batchslate/functions/domain/curriculum';
import { formatCount } from '@batchslate/functions/domain/text';
import { ActionMenu } from '../../components/ActionMenu';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { SelectField } from '../../components/form/SelectField';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { ReorderableList } from '../../components/ReorderableList';
import { Toolbar } from '../../components/Screen';
import { LAYOUT } from '../../constants/theme';
import { useBackInterception } from '../../hooks/useBackInterception';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useDocuments } from '../../hooks/useDocuments';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useCurrentStaff } from '../../hooks/useSession';
import { useCourseFilter } from '../../hooks/useSharedFilters';

const ICONS_BY_LEVEL = { subject: 'book', chapter: 'folder', topic: 'bookmark' };

function NodeRow({ node, childCount, renameAction, moveActions, dragHandle, onPress }) {
  const deleteAction = useDeleteAction('deleteCurriculumNode', { record: node, name: node.title });
  const childLevel = getChildLevel(node);
  return (
    <ListRow
      title={node.title}
      detail={childLevel ? formatCount(childCount, childLevel) : 'Topic'}
      leading={<Avatar id={node.id} icon={ICONS_BY_LEVEL[node.level]} />}
      trailing={
        <>
          {dragHandle}
          <ActionMenu title={node.title} actions={[renameAction, ...moveActions, deleteAction]} />
        </>
      }
      onPress={onPress}
    />
  );
}

function CourseCurriculum({ courseId, onOpenTopic }) {
  const createRouteAction = useRouteAction();
  const canEdit = canEditCurriculum(useCurrentStaff(), courseId, useDocuments('batches').documents);
  const curriculum = useDocuments('curriculum', { courseId });
  const nodes = curriculum.documents;
  const [openedId, setOpenedId] = useState(null);
  const ancestry = listAncestry(nodes, openedId);
  const parentId = ancestry.at(-1)?.id ?? null;
  useBackInterception(parentId !== null, () => setOpenedId(ancestry.at(-1).parentId));
  const level = getChildLevel(ancestry.at(-1));
  const children = useMemo(() => nodes.filter((node) => node.parentId === parentId), [nodes, parentId]);
  const createFormAction = (label, params) =>
    canEdit && createRouteAction(label, 'create-outline', 'CurriculumForm', { courseId, ...params });

  return (
    <>
      {parentId && (
        <Toolbar>
          <View style={LAYOUT.wrap}>
            {[{ id: null, title: 'Subjects' }, ...ancestry].map(({ id, title }) => (
              <Chip
                key={id}
                label={title}
                icon={id !== parentId && 'chevron-forward'}
                onPress={() => setOpenedId(id)}
              />
            ))}
          </View>
        </Toolbar>
      )}
      <ReorderableList
        key={parentId}
        queries={[curriculum]}
        documents={children}
        moveCommand="moveCurriculumNode"
        canMoveItem={() => canEdit}
        empty={{ icon: `${ICONS_BY_LEVEL[level]}-outline`, message: `No ${level}s here yet.` }}
        addAction={createFormAction(`Add ${level}`, parentId && { parentId })}
        renderItem={(node, moveProps) => (
          <NodeRow
            {...moveProps}
            node={node}
            childCount={nodes.filter((child) => child.parentId === node.id).length}
            renameAction={createFormAction('Rename', { nodeId: node.id })}
            onPress={() =>
              node.level === 'topic' ? onOpenTopic({ courseId, topicId: node.id }) : setOpenedId(node.id)
            }
          />
        )}
      />
    </>
  );
}

/** Walks Subject → Chapter → Topic of a course, for both Content and Exams. */
export function CurriculumBrowser({ onOpenTopic }) {
  const createRouteAction = useRouteAction();
  const courses = useDocuments('courses');
  const { documents: batches } = useDocuments('batches');
  const { options } = useCourseFilter();
  const [chosenCourseId, setChosenCourseId] = useState(null);
  const defaultOption =
    options.find(({ value }) => batches.some((batch) => batch.courseId === value)) ?? options[0];
  const courseId = chosenCourseId ?? defaultOption?.value;
  if (!courseId) {
    return (
      <RecordList
        queries={[courses]}
        items={[]}
        empty={{ icon: 'library-outline', message: 'Subjects belong to a course, and there is none yet.' }}
        addAction={createRouteAction('Add course', 'add', 'CourseForm')}
      />
    );
  }
  return (
    <>
      <Toolbar>
        <SelectField label="Course" options={options} value={courseId} onChange={setChosenCourseId} />
      </Toolbar>
      <CourseCurriculum key={courseId} courseId={courseId} onOpenTopic={onOpenTopic} />
    </>
  );
}
