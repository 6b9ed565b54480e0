import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from '../../components/keyboard';
import { SafeAreaView } from 'react-native-safe-area-context';
import markImage from '../../../assets/mark.png';
import { InverseText } from '../../components/AppText';
import { Gradient } from '../../components/Gradient';
import { Notice } from '../../components/Notice';
import { OfflineLine } from '../../components/StatusLine';
import { COLORS } from '../../constants/colors';
import { LAYOUT, RADIUS, SIZE, SPACING } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useSession';
import { useSessionStore } from '../../stores/sessionStore';
import { STEP_COMPONENTS } from './SignInSteps';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const signIn = useSignIn();
  const isOnline = useIsOnline();
  const notice = useSessionStore((state) => state.notice);
  const Step = STEP_COMPONENTS[signIn.step];
  return (
    <Gradient name="landing" style={LAYOUT.fill}>
      <View style={[StyleSheet.absoluteFill, styles.decoration]}>
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={LAYOUT.fill}>
        <SafeAreaView style={LAYOUT.fill}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <View style={[LAYOUT.center, styles.brand]}>
              <Image source={markImage} accessibilityLabel="Batchslate logo" style={styles.mark} />
              <InverseText variant="display">Batchslate</InverseText>
              <InverseText isCentered>The staff room for your institute</InverseText>
            </View>
            {!isOnline && <OfflineLine />}
            {notice && <Notice title={notice} />}
            <Step signIn={signIn} />
          </ScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.dialog,
    padding: SPACING.xl,
    gap: SPACING.lg,
  },
  brand: { gap: SPACING.sm, marginBottom: SPACING.xxl },
  mark: { width: SIZE.field * 2, height: SIZE.field * 2 },
  decoration: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    width: SIZE.drawer,
    height: SIZE.drawer,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.translucentFaint,
  },
  upperCircle: { top: '5%', right: -SIZE.drawer / 3 },
  lowerCircle: { top: '42%', left: -SIZE.drawer / 2 },
});
