const VIDEO_ID_PATTERN =
  /^https:\/\/(?:(?:www|m)\.)?(?:youtu\.be\/|youtube(?:-nocookie)?\.com\/(?:watch\?(?:.*&)?v=|(?:embed|shorts|live)\/))([\w-]{11})/i;

export function findYouTubeId(url) {
  return VIDEO_ID_PATTERN.exec(url)?.[1] ?? null;
}
