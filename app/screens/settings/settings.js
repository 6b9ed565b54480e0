import { ROLE_LABELS } from '@batchslate/functions/domain/permissions';
import { Avatar } from '../../components/Avatar';
import { InstituteLogo } from '../../components/InstituteLogo';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollBody } from '../../components/Screen';
import { useInstitute } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { useCurrentStaff } from '../../hooks/useSession';
import { formatDayName, formatTimeZone } from '../../utils/formatDates';
import { joinDetails } from '../../utils/formatText';
import { useSignOut } from './useSignOut';

export function SettingsScreen() {
  const staff = useCurrentStaff();
  const { name, logoUrl, timeZone, weekStartsOn } = useInstitute();
  const signOut = useSignOut();
  const editAction = useRouteAction()('Edit institute', 'create-outline', 'InstituteForm');
  return (
    <Screen title="Settings" subtitle="Your institute and account">
      <ScrollBody>
        <ListRow
          title={name}
          detail={`${formatTimeZone(timeZone)} time · weeks start on ${formatDayName(weekStartsOn)}`}
          leading={<InstituteLogo logoUrl={logoUrl} />}
        >
          {editAction && <LabelButton variant="secondary" {...editAction} />}
        </ListRow>
        <ListRow
          title={staff.name}
          detail={joinDetails(ROLE_LABELS[staff.role], staff.email)}
          leading={<Avatar id={staff.id} name={staff.name} />}
        >
          <LabelButton variant="secondary" icon="log-out-outline" label="Sign out" onPress={signOut} />
        </ListRow>
      </ScrollBody>
    </Screen>
  );
}
