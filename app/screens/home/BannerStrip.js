import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { isBannerShown } from '@batchslate/functions/domain/banners';
import { sortByOrder } from '@batchslate/functions/domain/ordering';
import { AppText } from '../../components/AppText';
import { MediaImage } from '../../components/MediaImage';
import { Panel } from '../../components/Panel';
import { LAYOUT, SIZE, SPACING } from '../../constants/theme';
import { useDocuments } from '../../hooks/useDocuments';
import { useInstituteClock } from '../../hooks/useLookups';

export function BannerStrip() {
  const navigation = useNavigation();
  const { date } = useInstituteClock();
  const banners = sortByOrder(useDocuments('banners').documents).filter((banner) =>
    isBannerShown(banner, date),
  );
  if (banners.length === 0) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={LAYOUT.columns}>
      {banners.map(({ id, title, imageKey }) => (
        <Panel
          key={id}
          label={`Banner: ${title}`}
          onPress={() => navigation.navigate('BannerDetail', { bannerId: id })}
          style={styles.banner}
        >
          <MediaImage source={imageKey} label={title} style={styles.image} />
          <AppText variant="strong">{title}</AppText>
        </Panel>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { width: SIZE.drawer - SPACING.xl, padding: SPACING.sm },
  image: { aspectRatio: 2.4 },
});
