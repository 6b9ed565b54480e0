import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@batchslate/functions/domain/text';
import { COLORS } from '../../constants/colors';
import { LAYOUT, SIZE } from '../../constants/theme';
import { usePictureUploadStore } from '../../stores/uploadStore';
import { announceText } from '../../utils/announceText';
import { ActionMenu } from '../ActionMenu';
import { ButtonRow } from '../ButtonRow';
import { KeyboardAwareScrollView } from '../keyboard';
import { LabelButton } from '../LabelButton';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { StatusLine } from '../StatusLine';
import { StaleNotice } from './StaleNotice';

// The focused field must clear the buttons that sit above the keyboard.
const FOOTER_CLEARANCE = SIZE.field * 2;

/** The field with the error may be scrolled out of view. */
function ErrorCount() {
  const errorCount = Object.keys(useFormState().errors).length;
  const message = errorCount > 0 && `Not saved: ${formatCount(errorCount, 'field')} to fix`;
  useEffect(() => {
    if (message) announceText(message);
  }, [message]);
  return message && <StatusLine tone="error" icon="alert-circle-outline" message={message} />;
}

function RejectionNotice({ form, describeChange }) {
  const { rejection, record } = form;
  if (!rejection || rejection.details?.fieldErrors) return null;
  if (rejection.code !== 'stale') return <Notice tone="error" title={rejection.message} />;
  if (record) return <StaleNotice form={form} describeChange={describeChange} />;
  // Only this form's draft knows a new record's id, so an earlier attempt has landed.
  return (
    <Notice
      title="Your earlier try went through"
      lines={['It is in its list, as it was then. What you changed since is not saved.']}
    >
      <LabelButton
        variant="plain"
        label="Keep this as a second one"
        onPress={() => form.reloadRecord({ shouldKeepEdits: true })}
      />
    </Notice>
  );
}

/** Lays out a `form` from useRecordForm. */
export function FormScreen({
  form,
  title,
  subtitle,
  submitLabel,
  menuActions = [],
  describeChange,
  children,
}) {
  const navigation = useNavigation();
  const { isUploading } = usePictureUploadStore();
  const scrollRef = useRef(null);
  const { rejection } = form;
  useEffect(() => {
    if (rejection && !rejection.details?.fieldErrors) scrollRef.current?.scrollTo({ y: 0 });
  }, [rejection]);

  const footer = (
    <>
      <ErrorCount />
      <ButtonRow>
        <LabelButton variant="secondary" label="Cancel" onPress={() => navigation.goBack()} />
        <LabelButton
          label={submitLabel}
          isBusy={form.isSubmitting}
          disabledReason={isUploading ? 'Wait for the picture' : form.disabledReason}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
  return (
    <FormProvider {...form.methods}>
      <Screen
        exit="close"
        title={title}
        subtitle={subtitle}
        actions={<ActionMenu variant="translucent" title={title} actions={menuActions} />}
        footer={footer}
        hidesUnsentSaves
        isKeyboardAware
      >
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={FOOTER_CLEARANCE}
          contentContainerStyle={LAYOUT.page}
          keyboardShouldPersistTaps="handled"
        >
          <RejectionNotice form={form} describeChange={describeChange} />
          {form.isRestored && (
            <StatusLine tone="info" icon="phone-portrait-outline" message="Your unsaved draft is back" />
          )}
          {children}
        </KeyboardAwareScrollView>
        {form.isSending && <View style={[StyleSheet.absoluteFill, styles.cover]} />}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ cover: { backgroundColor: COLORS.background, opacity: 0.5 } });
