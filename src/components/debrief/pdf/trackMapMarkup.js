import { listCorners, listLinePoints } from '@outlap/domain/analysis';
import { LIGHT_COLORS as COLORS } from '../../../theme/colors';
import { html } from '../../../utils/html';
import {
  arrangeMarkers,
  createViewport,
  formatPathData,
  getScreenPose,
} from '../../charts/mapGeometry';

const MAP_SIZE = { width: 300, height: 150 };
const MARKER_SIZE = 17;

/** The layout with its start line and corner numbers, as inline SVG. */
export function renderTrackMap(layout) {
  const points = listLinePoints(layout, -layout.startM, layout.lengthM - layout.startM);
  const toScreen = createViewport(points, { ...MAP_SIZE, padding: 22 });
  const trackPoints = points.map(toScreen);
  const apexes = listCorners(layout).map(({ apexM }) => getScreenPose(layout, apexM, toScreen));
  const markers = arrangeMarkers(apexes, { ...MAP_SIZE, trackPoints, size: MARKER_SIZE });
  const start = getScreenPose(layout, 0, toScreen);

  return html`<svg
    viewBox="0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}"
    font-size="10"
    font-weight="700"
    text-anchor="middle"
  >
    <path
      d="${formatPathData(trackPoints)}"
      fill="none"
      stroke="${COLORS.borderStrong}"
      stroke-width="5"
      stroke-linejoin="round"
    />
    <path
      d="M0 -8V8"
      transform="translate(${start.x} ${start.y}) rotate(${start.angleDeg})"
      stroke="${COLORS.text}"
      stroke-width="3"
    />
    ${markers.map(
      ({ x, y }, index) =>
        html`<circle cx="${x}" cy="${y}" r="${MARKER_SIZE / 2}" fill="${COLORS.text}" />
          <text x="${x}" y="${y + 3.5}" fill="${COLORS.card}">${index + 1}</text>`,
    )}
  </svg>`;
}
