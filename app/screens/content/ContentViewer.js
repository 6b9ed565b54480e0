import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabelButton } from '../../components/LabelButton';
import { Notice } from '../../components/Notice';
import { LoadingState } from '../../components/StateMessage';
import { COLORS } from '../../constants/colors';
import { RADIUS } from '../../constants/theme';
import { useMediaUrl } from '../../hooks/useMedia';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { findYouTubeId } from '../../utils/youtube';
import { YouTubePlayer } from './YouTubePlayer';

function OpenButton({ label, url, variant }) {
  const openUrl = useOpenUrl();
  return <LabelButton icon="open-outline" label={label} variant={variant} onPress={() => openUrl(url)} />;
}

function FilePlayer({ url }) {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status !== 'error') return <VideoView player={player} nativeControls style={styles.video} />;
  return (
    <Notice title="This video cannot be played here">
      <OpenButton variant="plain" label="Open it outside the app" url={url} />
    </Notice>
  );
}

function YouTubeFrame({ videoId }) {
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.video} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <YouTubePlayer videoId={videoId} height={height} />
    </View>
  );
}

/** Plays or opens `source`, which is a MediaStore key or a link. */
export function ContentViewer({ type, source }) {
  const { url, error } = useMediaUrl(source);
  if (error) return <Notice tone="error" title={error} />;
  if (!url) return <LoadingState />;
  if (type === 'document') return <OpenButton label="Open document" url={url} />;
  const videoId = findYouTubeId(url);
  return videoId ? <YouTubeFrame videoId={videoId} /> : <FilePlayer key={url} url={url} />;
}

const styles = StyleSheet.create({
  video: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
    backgroundColor: COLORS.text,
  },
});
