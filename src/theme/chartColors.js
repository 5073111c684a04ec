/** From slow to fast. The ramp also rises in lightness, so it reads without color vision. */
export const SPEED_RAMPS = {
  light: ['#4c1d95', '#4338ca', '#2563eb', '#0284c7', '#0d9488', '#16a34a', '#65a30d', '#ca8a04'],
  dark: ['#8b5cf6', '#6d74f7', '#3b82f6', '#0ea5e9', '#14b8a6', '#22c55e', '#a3e635', '#fde047'],
};

/** One color for each compared session, after the reference. */
export const SERIES_COLORS = {
  light: ['#2563eb', '#c2410c', '#0f766e', '#be185d', '#4d7c0f', '#7c3aed'],
  dark: ['#60a5fa', '#fb923c', '#2dd4bf', '#f472b6', '#a3e635', '#a78bfa'],
};

/** The tones as strokes and bars. The light theme's text colors are too alike for that. */
export const DELTA_COLORS = {
  light: { success: '#16a34a', neutral: '#cbd5e1', warning: '#f59e0b', danger: '#dc2626' },
  dark: { success: '#4ade80', neutral: '#52525b', warning: '#fbbf24', danger: '#f87171' },
};

/** The line of a compared lap. The primary text color is too close to the best lap's purple. */
export const COMPARED_LAP_STROKES = { light: '#0899c9', dark: '#22d3ee' };
