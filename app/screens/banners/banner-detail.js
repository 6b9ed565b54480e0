import { AppText } from '../../components/AppText';
import { DetailActions } from '../../components/DetailActions';
import { IconLine } from '../../components/IconLine';
import { LabelButton } from '../../components/LabelButton';
import { MediaImage } from '../../components/MediaImage';
import { Panel } from '../../components/Panel';
import { Screen, ScrollBody } from '../../components/Screen';
import { ScreenGate } from '../../components/ScreenGate';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDeleteAction } from '../../hooks/useDeleteAction';
import { useDocument } from '../../hooks/useDocuments';
import { useDocumentsById, useInstituteClock } from '../../hooks/useLookups';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRouteAction } from '../../hooks/useRouteAction';
import { describeBanner, describeVisibility } from './bannerLabels';

function BannerDetail({ banner }) {
  const closeScreen = useCloseScreen();
  const { id, title, text, imageKey, courseId, linkUrl } = banner;
  const { date } = useInstituteClock();
  const course = useDocumentsById('courses').get(courseId);
  const openUrl = useOpenUrl();
  const createRouteAction = useRouteAction();
  const editAction = createRouteAction('Edit banner', 'create-outline', 'BannerForm', { bannerId: id });
  const deleteAction = useDeleteAction('deleteBanner', {
    record: banner,
    name: title,
    fileKey: imageKey,
    onDeleted: closeScreen,
  });
  return (
    <Screen
      title={title}
      subtitle="Banner"
      actions={<DetailActions title={title} editAction={editAction} actions={[deleteAction]} />}
    >
      <ScrollBody>
        <MediaImage isUncropped source={imageKey} label={title} />
        <Panel>
          {text !== '' && <AppText>{text}</AppText>}
          <IconLine icon="calendar-outline">{describeBanner(banner)}</IconLine>
          <IconLine icon="eye-outline">{describeVisibility(banner, date)}</IconLine>
          {linkUrl && <IconLine icon="link-outline">{linkUrl}</IconLine>}
        </Panel>
        {linkUrl && <LabelButton icon="open-outline" label="Open link" onPress={() => openUrl(linkUrl)} />}
        {course && (
          <LabelButton
            {...createRouteAction(`See ${course.title}`, 'library-outline', 'CourseDetail', { courseId })}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function BannerDetailScreen({ bannerId }) {
  const banner = useDocument('banners', {}, bannerId);
  return (
    <ScreenGate title="Banner" queries={[banner]}>
      <BannerDetail banner={banner.document} />
    </ScreenGate>
  );
}
