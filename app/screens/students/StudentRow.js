import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';

export const StudentRow = memo(function StudentListRow({ student: { id, name }, detail, trailing }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={name}
      detail={detail}
      leading={<Avatar id={id} name={name} />}
      trailing={trailing}
      onPress={() => navigation.navigate('StudentDetail', { studentId: id })}
    />
  );
});
