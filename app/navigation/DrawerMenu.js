import { useDrawerStatus } from '@react-navigation/drawer';
import { findFocusedRoute } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROLE_LABELS } from '@batchslate/functions/domain/permissions';
import { AppText, InverseText } from '../components/AppText';
import { Gradient } from '../components/Gradient';
import { Icon } from '../components/Icon';
import { InstituteLogo } from '../components/InstituteLogo';
import { Touchable } from '../components/Touchable';
import { COLORS } from '../constants/colors';
import { LAYOUT, RADIUS, SIZE, SPACING } from '../constants/theme';
import { useIsWideScreen } from '../hooks/useIsWideScreen';
import { useInstitute } from '../hooks/useLookups';
import { useCurrentStaff } from '../hooks/useSession';
import { joinDetails } from '../utils/formatText';
import { listModules } from './modules';
import { openModule } from './openModule';

export function DrawerMenu({ navigation, state }) {
  const staff = useCurrentStaff();
  const institute = useInstitute();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  // A closed drawer renders nothing: it costs no start-up time and takes no keyboard focus.
  if (!useIsWideScreen() && !isOpen) return null;

  function chooseModule(routeName) {
    navigation.closeDrawer();
    openModule(routeName);
  }

  const focusedName = findFocusedRoute(state).name;
  const activeName = ['Main', 'Tabs'].includes(focusedName) ? 'Home' : focusedName;
  return (
    <View role="navigation" aria-label="Modules" style={LAYOUT.fill}>
      <Gradient name="violet" style={[LAYOUT.row, styles.header, { paddingTop: insets.top + SPACING.lg }]}>
        <InstituteLogo logoUrl={institute.logoUrl} />
        <View style={LAYOUT.fill}>
          <InverseText variant="strong">{institute.name}</InverseText>
          <InverseText variant="caption">{joinDetails(staff.name, ROLE_LABELS[staff.role])}</InverseText>
        </View>
      </Gradient>
      <ScrollView contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.sm }]}>
        {listModules(staff).map(({ route, label, icon }) => (
          <Touchable
            key={route}
            onPress={() => chooseModule(route)}
            style={[LAYOUT.row, styles.item, route === activeName && styles.activeItem]}
          >
            <Icon name={icon} color={COLORS.primary} />
            <AppText variant={route === activeName ? 'strong' : 'body'} style={LAYOUT.fill}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, gap: SPACING.md },
  list: { padding: SPACING.sm },
  item: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
    gap: SPACING.md,
    borderRadius: RADIUS.field,
  },
  activeItem: { backgroundColor: COLORS.primarySoft },
});
