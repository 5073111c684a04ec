/** Brand colors, which are the same in light and dark. A white logo lies on each. */
export const NETWORK_COLORS = {
  youtube: '#ff0033',
  instagram: '#c13584',
  facebook: '#0866ff',
  tiktok: '#000000',
};
