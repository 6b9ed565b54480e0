import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Avatar } from '../../components/Avatar';
import { WAITING_BADGE } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';

export const StudentRow = memo(function StudentListRow({
  student: { id, name, isWaiting },
  detail,
  trailing,
}) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={name}
      detail={detail}
      badges={isWaiting && [WAITING_BADGE]}
      leading={<Avatar id={id} name={name} />}
      trailing={trailing}
      onPress={() => navigation.navigate('StudentDetail', { studentId: id })}
    />
  );
});
