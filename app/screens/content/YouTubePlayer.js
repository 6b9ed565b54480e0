import YoutubeIframe from 'react-native-youtube-iframe';

export function YouTubePlayer({ videoId, height }) {
  return <YoutubeIframe videoId={videoId} height={height} />;
}
