// Each scene takes a `phase` from 0 to 1, and looks the same at both ends, so that it can loop.
import { drawCarRear, drawCarSide } from './cars.js';
import {
  drawCircle,
  drawGradient,
  drawPath,
  drawRectangle,
  drawText,
  getNoise,
  LIVERY,
  repeatShape,
  transformShape,
} from './shapes.js';

const FULL_TURN = 2 * Math.PI;
const ROAD_STRIPE_COUNT = 44;
// Grass, curbs, edge lines and asphalt, each narrower than the one below it.
const ROAD_LAYERS = [
  { widthRatio: 40, colors: ['#3f8f4a', '#398343'] },
  { widthRatio: 1.14, colors: [LIVERY.red, LIVERY.white] },
  { widthRatio: 1, colors: [LIVERY.white] },
  { widthRatio: 0.98, colors: ['#343a46', '#373d4a'] },
];

function drawHills(horizonY, shiftX, colors) {
  return repeatShape(colors.length, (layer) => {
    const peaks = repeatShape(14, (index) => {
      const height = (70 - layer * 28) * (0.35 + getNoise(index + layer * 20));
      return `q60 ${-height * 1.6} 130 0`;
    });
    return drawPath(
      `M${-400 + shiftX * (layer + 1) + layer * 55} ${horizonY + 1}${peaks}Z`,
      colors[layer],
    );
  });
}

/** Draws the road in perspective, as stripes from the horizon to the viewer. */
function drawRoad({ width, height, horizonY, bend, travel, halfWidth }) {
  const project = (distance) => {
    const scale = 1 / (0.8 + Math.max(-0.5, distance) * 0.42);
    const x = width / 2 + bend * (1 - Math.min(1, scale)) ** 3;
    return { x, y: horizonY + (height - horizonY) * (scale - 0.05), size: halfWidth * scale };
  };
  const drawStripe = ({ widthRatio, colors }, index) => {
    const [far, near] = [index + 1, index - 0.4].map((edge) => project(edge - (travel % 2)));
    const [farSize, nearSize] = [far.size * widthRatio, near.size * widthRatio];
    return drawPath(
      `M${far.x - farSize} ${far.y}h${2 * farSize}L${near.x + nearSize} ${near.y}h${-2 * nearSize}Z`,
      colors[index % colors.length],
    );
  };
  return ROAD_LAYERS.map((layer) =>
    repeatShape(ROAD_STRIPE_COUNT, (order) => drawStripe(layer, ROAD_STRIPE_COUNT - 1 - order)),
  ).join('');
}

export function drawOnboard(phase) {
  const bend = 330 * Math.cos(phase * FULL_TURN);
  return [
    drawGradient([0, 0, 960, 252], ['#1d4ed8', '#60a5fa', '#dbeafe']),
    drawCircle([700 - bend * 0.1, 96, 62], 'white', 'opacity="0.18"'),
    drawCircle([700 - bend * 0.1, 96, 34], '#fffbeb'),
    drawHills(250, -bend * 0.15, ['#7aa5d8', '#2f6b4f']),
    drawRectangle([0, 250, 960, 290], '#398343'),
    drawRoad({ width: 960, height: 540, horizonY: 250, bend, travel: phase * 40, halfWidth: 560 }),
    transformShape(`translate(${480 + bend * 0.3} 338) scale(0.52)`, drawCarRear('#facc15', '8')),
    drawPath('M20 540Q120 462 300 476Q480 456 660 476Q840 462 940 540Z', '#cbd5e1'),
    drawPath('M400 540L440 467Q480 465 520 467L560 540Z', LIVERY.red),
  ].join('');
}

export function drawGridWalk(phase) {
  const litCount = Math.min(5, 3 + Math.floor(phase * 3));
  const lights = repeatShape(5, (index) =>
    [
      drawRectangle([118 + index * 62, 250, 56, 72], '#020617', 'rx="12"'),
      drawCircle([146 + index * 62, 286, 19], index < litCount ? '#ff2d2d' : '#3f1d24'),
    ].join(''),
  );
  const scene = [
    drawGradient([0, 0, 540, 462], ['#4c1d95', '#db2777', '#fdba74']),
    drawCircle([400, 420, 54], '#fef3c7'),
    drawHills(460, 0, ['#9d3d77', '#4a2558']),
    drawRectangle([0, 460, 540, 500], '#398343'),
    drawRoad({ width: 540, height: 960, horizonY: 460, bend: 0, travel: 0, halfWidth: 620 }),
    drawRectangle([0, 214, 540, 44], LIVERY.navy),
    drawText([270, 244, 22], 'LAKESIDE CIRCUIT', LIVERY.white),
    lights,
    transformShape('translate(222 516) scale(0.26)', drawCarRear('#facc15', '8')),
    transformShape('translate(352 556) scale(0.42)', drawCarRear('#38bdf8', '72')),
    transformShape('translate(232 700) scale(1.1)', drawCarRear(LIVERY.white, '27')),
  ];
  const zoom = 1.03 - 0.03 * Math.cos(phase * FULL_TURN);
  return transformShape(`translate(270 480) scale(${zoom}) translate(-270 -480)`, scene.join(''));
}

export function drawPaddock() {
  const trucks = repeatShape(4, (index) => {
    const x = 30 + index * 240;
    return [
      drawRectangle(
        [x, 290, 200, 110],
        ['#1e293b', LIVERY.red, '#1e3a8a', '#334155'][index],
        'rx="6"',
      ),
      drawPath(`M${x - 14} 322L${x + 10} 300H${x + 190}L${x + 214} 322Z`, LIVERY.white),
      drawRectangle([x + 24, 334, 152, 66], '#fde68a', 'opacity="0.85"'),
    ].join('');
  });
  return [
    drawGradient([0, 0, 960, 400], ['#0e7490', '#f59e0b', '#fde68a']),
    drawCircle([250, 215, 70], '#fffbeb'),
    drawHills(330, 0, ['#c2703d', '#6b4a3a']),
    drawRectangle([0, 330, 960, 70], '#6b4a3a'),
    trucks,
    drawGradient([0, 400, 960, 240], ['#57534e', '#1c1917']),
    transformShape('translate(470 510) scale(1.15)', drawCarSide()),
  ].join('');
}
