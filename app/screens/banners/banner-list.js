import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActionMenu } from '../../components/ActionMenu';
import { SwitchField } from '../../components/form/SwitchField';
import { ListRow } from '../../components/ListRow';
import { MediaImage } from '../../components/MediaImage';
import { ReorderableList } from '../../components/ReorderableList';
import { Screen } from '../../components/Screen';
import { SIZE } from '../../constants/theme';
import { useCommand } from '../../hooks/useCommand';
import { useDocuments } from '../../hooks/useDocuments';
import { useInstituteClock } from '../../hooks/useLookups';
import { useRouteAction } from '../../hooks/useRouteAction';
import { joinDetails } from '../../utils/formatText';
import { describeBanner, describeVisibility } from './bannerLabels';

function BannerRow({ banner, dragHandle, moveActions }) {
  const navigation = useNavigation();
  const { date } = useInstituteClock();
  const command = useCommand('setBannerActive');
  const { id, title } = banner;
  return (
    <ListRow
      title={title}
      detail={describeBanner(banner)}
      leading={
        <MediaImage isThumbnail source={banner.imageKey} label="Banner picture" style={styles.thumbnail} />
      }
      trailing={
        <>
          {dragHandle}
          <ActionMenu title={title} actions={moveActions} />
        </>
      }
      onPress={() => navigation.navigate('BannerDetail', { bannerId: id })}
    >
      <SwitchField
        label={joinDetails(describeVisibility(banner, date), command.disabledReason)}
        accessibleLabel={`${title} is active`}
        value={banner.active}
        disabled={Boolean(command.disabledReason) || command.isRunning}
        onChange={(active) => command.run({ id, active })}
      />
    </ListRow>
  );
}

export function BannerListScreen() {
  const banners = useDocuments('banners');
  const createRouteAction = useRouteAction();
  return (
    <Screen title="Banners" subtitle="In the order that Home shows them">
      <ReorderableList
        queries={[banners]}
        documents={banners.documents}
        moveCommand="moveBanner"
        canMoveItem={() => true}
        empty={{ icon: 'images-outline', message: 'No banners yet. Promote a course or an event.' }}
        addAction={createRouteAction('Add banner', 'add', 'BannerForm')}
        renderItem={(banner, moveProps) => <BannerRow banner={banner} {...moveProps} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: SIZE.field, aspectRatio: 1 } });
