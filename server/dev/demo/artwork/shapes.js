// SVG fragments for the demo's pictures.

export const LIVERY = { red: '#e11d48', navy: '#0f172a', white: '#f8fafc', blue: '#2563eb' };

export function repeatShape(count, drawShape) {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

/** Returns a value from 0 to 1 that is the same in every run. */
export function getNoise(seed) {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

export function drawRectangle([x, y, width, height], fill, attributes = '') {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" ${attributes}/>`;
}

export function drawCircle([x, y, radius], fill, attributes = '') {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" ${attributes}/>`;
}

export function drawPath(path, fill, attributes = '') {
  return `<path d="${path}" fill="${fill}" ${attributes}/>`;
}

export function drawText([x, y, size], text, fill, anchor = 'middle') {
  const font = `font-family="Inter, Helvetica, Arial, sans-serif" font-weight="900" font-style="italic"`;
  return `<text x="${x}" y="${y}" font-size="${size}" fill="${fill}" text-anchor="${anchor}" ${font}>${text}</text>`;
}

export function transformShape(transform, shape) {
  return `<g transform="${transform}">${shape}</g>`;
}

/** Fills `bounds` from top to bottom with evenly spaced `colors`. */
export function drawGradient(bounds, colors) {
  const id = `gradient${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const gradient = `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
  return gradient + drawRectangle(bounds, `url(#${id})`);
}

export function drawLogo() {
  return [
    drawPath('M40 0H600L560 150H0Z', LIVERY.navy),
    drawPath('M405 0H600L560 150H365Z', LIVERY.red),
    drawPath('M393 0H405L365 150H353Z', LIVERY.white),
    drawText([196, 113, 104], 'APEX', LIVERY.white),
    drawText([478, 113, 104], '27', LIVERY.white),
  ].join('');
}
