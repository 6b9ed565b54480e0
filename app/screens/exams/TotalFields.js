import { useFormState, useWatch } from 'react-hook-form';
import { parseScore, sumMarks } from '@batchslate/functions/domain/scores';
import { FieldError, FieldPair } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSetFormValues } from '../../hooks/useSetFormValues';

/** The marks of a paper test: one total, or creative and MCQ parts that add up to it. */
export function TotalFields() {
  const [itemIds, split] = useWatch({ name: ['itemIds', 'split'] });
  const { errors } = useFormState();
  const setValues = useSetFormValues();
  const totalError = <FieldError error={!errors.split && errors.totalMarks?.message} />;
  if (itemIds.length > 0) return totalError;

  function renderPart(part, label) {
    function changePart(text) {
      const nextSplit = { ...split, [part]: text };
      const partMarks = Object.values(nextSplit).map(
        (marks) => parseScore(String(marks), Infinity).score ?? 0,
      );
      setValues({ split: nextSplit, totalMarks: sumMarks(partMarks) });
    }
    return (
      <TextField
        label={label}
        inputMode="decimal"
        value={split[part]}
        error={errors.split?.[part]?.message}
        onChange={changePart}
      />
    );
  }

  return (
    <>
      {split ? (
        <FieldPair>
          {renderPart('creative', 'Creative marks')}
          {renderPart('mcq', 'MCQ marks')}
        </FieldPair>
      ) : (
        <FormField name="totalMarks" label="Total marks" inputMode="decimal" />
      )}
      {split && totalError}
      <SwitchField
        label="Split into creative and MCQ"
        value={Boolean(split)}
        onChange={(isSplit) => setValues({ split: isSplit ? { creative: '', mcq: '' } : null })}
      />
    </>
  );
}
