/** Tread temperatures from cool to hot, behind the theme's text color. */
export const TREAD_COLORS = {
  light: ['#c7f0e4', '#cdf2c8', '#e2f0ac', '#f6eaa2', '#f8d5a3'],
  dark: ['#17453d', '#224a25', '#41491a', '#554812', '#5f3716'],
};

/** Engine speed from low to the rev limit. Red is kept for over-rev. */
export const RPM_COLORS = [
  '#1d4ed8',
  '#1f68dc',
  '#2082df',
  '#209ce0',
  '#1fb5dc',
  '#1ec8c8',
  '#1ed3a9',
  '#22d98b',
];

/** The light theme's warning color is too near its red to tell the two apart on the map. */
export const UPSHIFT_COLORS = { background: '#fbbf24', icon: '#422006' };
