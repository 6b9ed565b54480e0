import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { LAYOUT, RADIUS } from '../constants/theme';
import { useMediaUrl } from '../hooks/useMedia';
import { MutedText } from './AppText';
import { Icon } from './Icon';

/** Shows a picture by its MediaStore key or link. With `isUncropped`, it keeps its own proportions. */
export function MediaImage({ source, label, isUncropped, isThumbnail, style }) {
  const { url, error: urlError } = useMediaUrl(source);
  const [failedUrl, setFailedUrl] = useState(null);
  const [aspectRatio, setAspectRatio] = useState(null);
  const error = urlError ?? (url === failedUrl ? 'This picture could not be loaded' : null);
  return (
    <View style={[LAYOUT.center, styles.frame, style, isUncropped && aspectRatio && { aspectRatio }]}>
      {error && <Icon name="image-outline" />}
      {error && !isThumbnail && <MutedText isCentered>{error}</MutedText>}
      {url && !error && (
        <Image
          source={url}
          accessibilityLabel={label}
          contentFit={isUncropped ? 'contain' : 'cover'}
          onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2, borderRadius: RADIUS.field, overflow: 'hidden', backgroundColor: COLORS.field },
});
