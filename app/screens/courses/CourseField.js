import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { SelectField } from '../../components/form/SelectField';
import { useCourseFilter } from '../../hooks/useSharedFilters';

/** A missing course is created on a screen above this form, and is chosen once it exists. */
export function CourseField({ onChange, ...fieldProps }) {
  const navigation = useNavigation();
  const { options } = useCourseFilter();
  const [awaitedCourseId, setAwaitedCourseId] = useState(null);
  const isCreated = options.some(({ value }) => value === awaitedCourseId);

  useEffect(() => {
    if (!isCreated) return;
    onChange(awaitedCourseId);
    setAwaitedCourseId(null);
  }, [isCreated, awaitedCourseId, onChange]);

  function createCourse() {
    const newId = randomUUID();
    setAwaitedCourseId(newId);
    navigation.navigate('CourseForm', { newId });
  }

  return (
    <SelectField
      {...fieldProps}
      options={options}
      onChange={onChange}
      action={{ label: 'New course', icon: 'add', onPress: createCourse }}
    />
  );
}
