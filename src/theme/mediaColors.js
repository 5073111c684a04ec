/** Colors that lie on a photo or video, and so are the same in light and dark. */
export const MEDIA_COLORS = {
  seekTrack: 'rgba(255, 255, 255, 0.35)',
  markedRange: '#fbbf24',
};

/** The drawn scene behind the watermark preview. */
export const SCENE_COLORS = {
  skyTop: '#2f6ba3',
  skyBottom: '#a8c4ea',
  hills: '#41607d',
  grassTop: '#3f7138',
  grassBottom: '#24421f',
  asphalt: '#2b2f37',
  kerb: '#e11d48',
  line: '#ffffff',
};
