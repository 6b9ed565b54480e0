import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { useMemo } from 'react';
import { removeDuplicates } from '@batchslate/functions/domain/collections';
import { instituteFieldsSchema } from '@batchslate/functions/domain/schemas/institutes';
import { View } from 'react-native';
import { Field } from '../../components/form/Field';
import { FormField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { InstituteLogo } from '../../components/InstituteLogo';
import { LabelButton } from '../../components/LabelButton';
import { LAYOUT } from '../../constants/theme';
import { useInstitute } from '../../hooks/useLookups';
import { useRecordForm } from '../../hooks/useRecordForm';
import { formatTimeZone } from '../../utils/formatDates';
import { buildDayOptions, buildOptions } from '../../utils/options';
import { useLogoPicker } from './useLogoPicker';

const DEFAULTS = { name: '', logoUrl: null, timeZone: '', weekStartsOn: 1 };

function LogoField({ value, onChange, error }) {
  const pickLogo = useLogoPicker(onChange);
  return (
    <Field label="Logo" hint="It appears on result sheets and other exports." error={error}>
      <View style={LAYOUT.wrap}>
        {value && <InstituteLogo logoUrl={value} />}
        <LabelButton variant="secondary" label={value ? 'Change logo' : 'Choose logo'} onPress={pickLogo} />
        {value && (
          <LabelButton
            variant="secondary"
            label="Remove"
            accessibleLabel="Remove logo"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}

export function InstituteFormScreen() {
  const record = useInstitute();
  const form = useRecordForm({
    saveName: 'saveInstitute',
    schema: instituteFieldsSchema,
    noun: 'Settings',
    record,
    defaults: DEFAULTS,
  });
  const timeZoneOptions = useMemo(
    () =>
      buildOptions(
        removeDuplicates([record.timeZone, ...timeZoneNames]).map((id) => ({ id, name: formatTimeZone(id) })),
        'name',
      ),
    [record.timeZone],
  );
  return (
    <FormScreen form={form} title="Edit institute" submitLabel="Save settings">
      <FormField name="name" label="Name" autoCapitalize="words" />
      <FormField name="logoUrl" component={LogoField} />
      <FormField
        name="timeZone"
        label="Time zone"
        component={SelectField}
        options={timeZoneOptions}
        hint="It decides what “today” is for classes and deadlines."
      />
      <FormField
        name="weekStartsOn"
        label="First day of the week"
        component={SelectField}
        options={buildDayOptions(1)}
      />
    </FormScreen>
  );
}
