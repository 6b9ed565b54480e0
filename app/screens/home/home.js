import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROLE_LABELS } from '@batchslate/functions/domain/permissions';
import { InverseText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { FadeIn } from '../../components/FadeIn';
import { Gradient } from '../../components/Gradient';
import { DrawerButton } from '../../components/ScreenHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { COLORS } from '../../constants/colors';
import { LAYOUT, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import { useInstitute } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useCurrentStaff } from '../../hooks/useSession';
import { joinDetails } from '../../utils/formatText';
import { BannerStrip } from './BannerStrip';
import { LatestAnnouncements } from './LatestAnnouncements';
import { CountTiles, ModuleTiles } from './Tiles';
import { TodayClasses } from './TodayClasses';

// Straight down, so that the gradient ends in the colour behind the tab bar.
const VERTICAL = { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } };

function StaffCard() {
  const staff = useCurrentStaff();
  const institute = useInstitute();
  return (
    <Gradient name="violet" style={[LAYOUT.row, styles.staffCard]}>
      <Avatar id={staff.id} name={staff.name} style={styles.avatar} />
      <View style={LAYOUT.fill}>
        <InverseText role="heading" variant="heading">
          {staff.name}
        </InverseText>
        <InverseText variant="detail">{joinDetails(ROLE_LABELS[staff.role], institute.name)}</InverseText>
      </View>
      <DrawerButton />
    </Gradient>
  );
}

function Section({ title, action, children }) {
  return (
    <View style={LAYOUT.stack}>
      <View style={LAYOUT.row}>
        <InverseText role="heading" variant="heading" style={LAYOUT.fill}>
          {title}
        </InverseText>
        {action && <Chip {...action} />}
      </View>
      {children}
    </View>
  );
}

export function HomeScreen() {
  const insets = useSafeAreaInsets();
  const createRouteAction = useRouteAction();
  return (
    <Gradient name="landing" {...VERTICAL} style={[LAYOUT.fill, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[LAYOUT.content, LAYOUT.page]}>
        <FadeIn direction="down">
          <StaffCard />
        </FadeIn>
        <SyncBanner />
        <CountTiles />
        <Section title="Today" action={createRouteAction('New batch', 'add-circle', 'BatchForm')}>
          <TodayClasses />
        </Section>
        <Section title="Manage">
          <ModuleTiles />
        </Section>
        <BannerStrip />
        <Section title="Announcements">
          <LatestAnnouncements />
        </Section>
      </ScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  staffCard: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.tile, ...SHADOWS.soft },
  avatar: { borderWidth: 2, borderColor: COLORS.surface },
});
