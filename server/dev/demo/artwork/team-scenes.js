// Each scene takes a `phase` from 0 to 1, and looks the same at both ends, so that it can loop.
import { drawCarSide } from './cars.js';
import {
  drawCircle,
  drawGradient,
  drawLogo,
  drawPath,
  drawRectangle,
  drawText,
  getNoise,
  LIVERY,
  repeatShape,
  transformShape,
} from './shapes.js';

const TRACK_PATH =
  'M430 370H700Q790 370 780 300Q772 255 715 262Q660 270 655 225Q652 180 720 178Q790 172 770 128Q755 100 690 108L520 135Q455 148 480 205Q505 262 440 275Q375 288 378 330Q382 370 430 370Z';

/** A person in a race suit and helmet, standing on the origin. */
function drawCrewMember(suitColor, armPath) {
  const limbStyle = `stroke="${suitColor}" stroke-linecap="round" stroke-linejoin="round"`;
  return [
    drawPath('M-13 -8L-10 -70M13 -8L10 -70', 'none', `${limbStyle} stroke-width="18"`),
    drawPath(armPath, 'none', `${limbStyle} stroke-width="14"`),
    drawRectangle([-23, -132, 46, 70], suitColor, 'rx="14"'),
    drawRectangle([-23, -106, 46, 9], LIVERY.white),
    drawCircle([0, -152, 21], LIVERY.white),
    drawRectangle([-16, -159, 32, 13], LIVERY.navy, 'rx="6"'),
  ].join('');
}

/** The car stands in its box at the ends of the loop. In between it leaves and comes in again. */
function getPitStopOffset(phase) {
  const progress = Math.min(1, Math.max(0, (phase - 0.45) / 0.5));
  return progress < 0.5 ? 3400 * progress ** 2 : -3400 * (1 - progress) ** 2;
}

export function drawPitStop(phase) {
  const offsetX = getPitStopOffset(phase);
  const ceilingLights = repeatShape(4, (index) =>
    drawRectangle([170 + index * 165, 150, 125, 8], '#e0f2fe', 'rx="4"'),
  );
  const tireStacks = repeatShape(8, (index) =>
    drawRectangle([index < 4 ? 30 : 850, 358 - (index % 4) * 24, 80, 22], '#020617', 'rx="9"'),
  );
  const crew = [225, 480, 735].map((x) =>
    transformShape(
      `translate(${x} 392) scale(1.05)`,
      drawCrewMember(LIVERY.red, 'M-20 -120L-42 -88L-14 -76M20 -120L46 -140L44 -176'),
    ),
  );
  return [
    drawGradient([0, 0, 960, 380], ['#0b1220', '#1e293b']),
    drawGradient([130, 132, 700, 248], ['#94a3b8', '#475569']),
    transformShape('translate(354 44) scale(0.42)', drawLogo()),
    ceilingLights,
    tireStacks,
    drawGradient([0, 380, 960, 160], ['#475569', '#1e293b']),
    drawPath('M150 400H810L880 490H80Z', 'none', 'stroke="#facc15" stroke-width="5"'),
    ...crew,
    transformShape(`translate(${480 + offsetX} 456)`, drawCarSide({ wheelRotationDeg: offsetX })),
  ].join('');
}

export function drawBriefing(phase) {
  const pulse = (1 - Math.cos(phase * 2 * Math.PI)) / 2;
  const corners = [
    [778, 330],
    [655, 225],
    [774, 140],
    [474, 180],
    [378, 326],
  ].map(
    ([x, y], index) =>
      drawCircle([x, y, 16], index === 3 ? LIVERY.red : LIVERY.blue) +
      drawText([x - 1, y + 6, 18], index + 1, 'white'),
  );
  const audience = repeatShape(5, (index) => {
    const [x, y] = [70 + index * 160, 468 + getNoise(index + 3) * 22];
    return (
      drawCircle([x, y, 32], '#070a18') +
      drawRectangle([x - 66, y + 30, 132, 80], '#070a18', 'rx="40"')
    );
  });
  return [
    drawGradient([0, 0, 960, 540], ['#312e81', '#6d28d9', '#1e1b4b']),
    drawRectangle([110, 56, 740, 356], '#0b1220', 'rx="16" stroke="#a5b4fc" stroke-width="3"'),
    drawText([146, 190, 34], 'ROUND 3', 'white', 'start'),
    drawText([146, 222, 19], 'DRIVER BRIEFING', '#a5b4fc', 'start'),
    repeatShape(3, (index) =>
      drawRectangle([146, 252 + index * 26, 170 - index * 36, 10], '#334155', 'rx="5"'),
    ),
    drawPath(TRACK_PATH, 'none', 'stroke="#e2e8f0" stroke-width="11"'),
    drawCircle([474, 180, 22 + 16 * pulse], LIVERY.red, `opacity="${0.55 - 0.35 * pulse}"`),
    ...corners,
    audience,
  ].join('');
}

export function drawPodium() {
  const confetti = repeatShape(170, (index) =>
    transformShape(
      `translate(${getNoise(index + 1) * 960} ${getNoise(index + 500) * 520}) rotate(${index * 47})`,
      drawRectangle([0, 0, 12, 5], ['#fde047', 'white', '#38bdf8', '#fb7185'][index % 4]),
    ),
  );
  const raisedArms = 'M-20 -120L-42 -156L-16 -196M20 -120L42 -156L16 -196';
  const wavingArms = 'M-20 -120L-34 -72M20 -120L48 -144L54 -182';
  const steps = [
    { rank: 2, x: 270, top: 470, suitColor: '#eab308', armPath: wavingArms },
    { rank: 3, x: 690, top: 495, suitColor: '#0ea5e9', armPath: wavingArms },
    { rank: 1, x: 480, top: 430, suitColor: LIVERY.red, armPath: raisedArms },
  ].map(({ rank, x, top, suitColor, armPath }) =>
    [
      transformShape(`translate(${x} ${top}) scale(1.15)`, drawCrewMember(suitColor, armPath)),
      drawRectangle([x - 105, top, 210, 640 - top], rank === 1 ? LIVERY.white : '#cbd5e1'),
      drawText([x, top + 76, 72], rank, LIVERY.navy),
    ].join(''),
  );
  const trophy = 'M444 132H516Q516 184 487 192V204H504V214H456V204H473V192Q444 184 444 132Z';
  return [
    drawGradient([0, 0, 960, 640], ['#172554', '#1d4ed8', '#38bdf8']),
    ...[120, 480, 840].map((x) => drawPath(`M${x} -40L700 640H260Z`, 'white', 'opacity="0.08"')),
    confetti,
    ...steps,
    drawPath(trophy, '#fbbf24'),
    drawPath(
      'M446 142Q418 150 452 176M514 142Q542 150 508 176',
      'none',
      'stroke="#fbbf24" stroke-width="6"',
    ),
  ].join('');
}
