// A GT car, with its origin at the middle of its contact with the ground.
import {
  drawCircle,
  drawPath,
  drawRectangle,
  drawText,
  LIVERY,
  repeatShape,
  transformShape,
} from './shapes.js';

const TIRE_COLOR = '#0b0f19';
const GLASS_COLOR = '#1e293b';

function drawWheel(x, rotationDeg) {
  const spokes = repeatShape(10, (index) =>
    transformShape(
      `rotate(${rotationDeg + index * 36})`,
      drawRectangle([-1.6, 0, 3.2, 31], '#fbbf24'),
    ),
  );
  const wheel = [
    drawCircle([0, 0, 45], TIRE_COLOR),
    drawCircle([0, 0, 31], '#334155', 'stroke="#fbbf24" stroke-width="3"'),
    spokes,
    drawCircle([0, 0, 7], LIVERY.red),
  ];
  return transformShape(`translate(${x} -45)`, wheel.join(''));
}

/** About 620 units long, facing right. */
export function drawCarSide({ wheelRotationDeg = 0 } = {}) {
  const body =
    'M-285 -30L-292 -82Q-285 -108 -235 -112Q-140 -158 -45 -160Q25 -161 105 -110Q230 -104 288 -66Q304 -52 300 -20H-250Z';
  return [
    '<ellipse rx="320" ry="11" fill="black" opacity="0.4"/>',
    drawPath('M-268 -104L-280 -150H-270L-250 -108Z', LIVERY.navy),
    drawPath('M-312 -162L-232 -152L-236 -144L-308 -146Z', LIVERY.navy),
    drawPath(body, LIVERY.white),
    drawPath('M-285 -30L-292 -82Q-285 -108 -235 -112L-70 -106L-130 -20H-250Z', LIVERY.red),
    drawPath('M-58 -106H-42L-102 -20H-118Z', LIVERY.navy),
    drawPath('M-150 -116Q-95 -148 -40 -149Q20 -149 78 -110Z', GLASS_COLOR),
    drawPath('M-62 -150H-54L-62 -112H-72Z', LIVERY.white),
    drawPath('M232 -88Q268 -78 284 -62L250 -66Z', '#7dd3fc'),
    drawRectangle([-262, -26, 574, 12], LIVERY.navy, 'rx="4"'),
    drawText([18, -42, 62], '27', LIVERY.navy),
    ...[-175, 178].map((x) => drawPath(`M${x - 53} -14V-45a53 53 0 0 1 106 0V-14Z`, GLASS_COLOR)),
    ...[-175, 178].map((x) => drawWheel(x, wheelRotationDeg)),
  ].join('');
}

/** About 280 units wide. */
export function drawCarRear(color, number) {
  return [
    '<ellipse rx="160" ry="12" fill="black" opacity="0.4"/>',
    ...[-136, 88].map((x) => drawRectangle([x, -60, 48, 60], TIRE_COLOR, 'rx="10"')),
    drawPath('M-98 -104L-70 -160Q0 -174 70 -160L98 -104Z', color),
    drawPath('M-80 -112L-62 -152Q0 -162 62 -152L80 -112Z', GLASS_COLOR),
    drawPath('M-140 -26V-76Q-136 -106 -98 -110H98Q136 -106 140 -76V-26Z', color),
    drawPath('M-100 -14L-88 -44H88L100 -14Z', LIVERY.navy),
    ...[-16, 16].map((x) => drawCircle([x, -29, 8], '#94a3b8')),
    drawRectangle([-124, -90, 248, 9], '#ff3b3b', 'rx="4.5"'),
    drawText([0, -51, 28], number, LIVERY.navy),
    ...[-56, 50].map((x) => drawRectangle([x, -136, 6, 30], LIVERY.navy)),
    drawRectangle([-138, -144, 276, 13], LIVERY.navy, 'rx="3"'),
    ...[-142, 136].map((x) => drawRectangle([x, -156, 6, 34], LIVERY.red, 'rx="2"')),
  ].join('');
}
