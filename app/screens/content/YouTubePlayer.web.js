const FRAME_STYLE = { border: 0 };

export function YouTubePlayer({ videoId, height }) {
  return (
    <iframe
      title="YouTube video"
      src={`https://www.youtube-nocookie.com/embed/${videoId}`}
      height={height}
      allow="encrypted-media; fullscreen"
      style={FRAME_STYLE}
    />
  );
}
