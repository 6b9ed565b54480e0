import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT, removeOption } from '@batchslate/functions/domain/examItems';
import { Field } from '../../components/form/Field';
import { TextBox } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { LabelButton } from '../../components/LabelButton';
import { LAYOUT } from '../../constants/theme';
import { useSetFormValues } from '../../hooks/useSetFormValues';

export function OptionFields() {
  const [options, correctIndex] = useWatch({ name: ['options', 'correctIndex'] });
  const { errors } = useFormState();
  const setValues = useSetFormValues();
  const changeOption = (changedIndex, text) =>
    setValues({ options: options.map((option, index) => (index === changedIndex ? text : option)) });

  return (
    <Field
      label="Options"
      hint="Tap the circle beside the correct one."
      error={(errors.options ?? errors.correctIndex)?.message}
    >
      {options.map((option, index) => {
        const isCorrect = index === correctIndex;
        const label = `Option ${index + 1}`;
        return (
          <View key={index} style={LAYOUT.row}>
            <IconButton
              role="radio"
              aria-checked={isCorrect}
              label={`${label} is correct`}
              variant={isCorrect ? 'soft' : 'plain'}
              icon={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
              onPress={() => setValues({ correctIndex: index })}
            />
            <TextBox
              label={label}
              placeholder={label}
              value={option}
              onChange={(text) => changeOption(index, text)}
              style={LAYOUT.fill}
            />
            {options.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="close"
                label={`Remove option ${index + 1}`}
                onPress={() => setValues(removeOption({ options, correctIndex }, index))}
              />
            )}
          </View>
        );
      })}
      {options.length < MAX_OPTION_COUNT && (
        <LabelButton
          variant="secondary"
          icon="add"
          label="Add option"
          onPress={() => setValues({ options: [...options, ''] })}
        />
      )}
    </Field>
  );
}
