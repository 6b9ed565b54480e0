import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '@batchslate/functions/domain/permissions';
import { InverseText } from '../../components/AppText';
import { TextBox } from '../../components/form/TextField';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import { COLORS } from '../../constants/colors';
import { LAYOUT, SIZE, SPACING } from '../../constants/theme';
import { useOfflineReason } from '../../hooks/useSession';
import { CodeInput } from './CodeInput';

function StepHeading({ title, detail }) {
  return (
    <View style={LAYOUT.tightStack}>
      <InverseText role="heading" variant="heading" isCentered>
        {title}
      </InverseText>
      <InverseText variant="detail" isCentered>
        {detail}
      </InverseText>
    </View>
  );
}

function TextLink({ label, ...props }) {
  return (
    <Touchable {...props} style={[LAYOUT.center, styles.link]}>
      <InverseText variant="detail" style={!props.disabled && styles.underline}>
        {label}
      </InverseText>
    </Touchable>
  );
}

function SubmitButton({ signIn, ...props }) {
  const offlineReason = useOfflineReason();
  return (
    <>
      {signIn.error && <Notice tone="error" title={signIn.error} />}
      <LabelButton {...props} isBusy={signIn.isBusy} disabledReason={offlineReason} />
    </>
  );
}

function EmailStep({ signIn }) {
  return (
    <>
      <StepHeading title="Sign in" detail="We will e-mail you a six-digit code." />
      <View style={LAYOUT.tightStack}>
        <InverseText variant="label">E-mail</InverseText>
        <TextBox
          label="E-mail"
          icon="mail-outline"
          placeholder="name@example.com"
          value={signIn.email}
          onChange={signIn.setEmail}
          error={signIn.error}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={signIn.requestCode}
        />
      </View>
      <SubmitButton signIn={signIn} label="Send code" onPress={signIn.requestCode} />
    </>
  );
}

function CodeStep({ signIn }) {
  const { resendSeconds } = signIn;
  const resendLabel =
    resendSeconds > 0 ? `Send again in 0:${String(resendSeconds).padStart(2, '0')}` : 'Send again';
  return (
    <>
      <StepHeading title="Enter your code" detail={`We sent six digits to ${signIn.email.trim()}`} />
      <CodeInput value={signIn.code} onChange={signIn.setCode} onComplete={signIn.verifyCode} />
      <SubmitButton signIn={signIn} label="Sign in" onPress={() => signIn.verifyCode(signIn.code)} />
      <View style={[LAYOUT.wrap, LAYOUT.center]}>
        <TextLink label={resendLabel} disabled={resendSeconds > 0} onPress={signIn.requestCode} />
        <TextLink label="Change e-mail" onPress={signIn.changeEmail} />
      </View>
    </>
  );
}

function OpeningStep({ signIn }) {
  return (
    <>
      <ActivityIndicator aria-label="Signing in" size="large" color={COLORS.textInverse} />
      {!signIn.isBusy && <TextLink label="Start again" onPress={signIn.changeEmail} />}
    </>
  );
}

function InstituteStep({ signIn }) {
  if (signIn.isBusy) return <OpeningStep signIn={signIn} />;
  return (
    <>
      <StepHeading title="Choose your institute" detail="To switch later, sign out and sign in again." />
      {signIn.accounts.map((account) => (
        <ListRow
          key={account.instituteId}
          title={account.instituteName}
          detail={ROLE_LABELS[account.role]}
          onPress={() => signIn.chooseAccount(account)}
        />
      ))}
      {signIn.error && <Notice tone="error" title={signIn.error} />}
      <TextLink label="Change e-mail" onPress={signIn.changeEmail} />
    </>
  );
}

export const STEP_COMPONENTS = {
  email: EmailStep,
  code: CodeStep,
  institute: InstituteStep,
  opening: OpeningStep,
};

const styles = StyleSheet.create({
  link: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
  underline: { textDecorationLine: 'underline' },
});
