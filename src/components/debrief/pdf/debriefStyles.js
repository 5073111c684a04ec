import { LIGHT_COLORS as COLORS } from '../../../theme/colors';
import { html } from '../../../utils/html';

const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'];

const toneRules = TONES.map(
  (tone) =>
    `.${tone} { color: ${COLORS[tone]}; } .tint.${tone} { background: ${COLORS[`${tone}Tint`]}; }`,
);

export const DEBRIEF_STYLES = html`<style>
  @page { size: A4; margin: 12mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 9pt/1.35 -apple-system, Roboto, Inter, sans-serif; font-variant-numeric: tabular-nums; color: ${COLORS.text}; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 10pt; padding-bottom: 8pt; border-bottom: 2pt solid ${COLORS.text}; }
  header div { flex: 1; }
  header img { max-width: 110pt; max-height: 40pt; }
  h1 { margin: 0; font-size: 17pt; line-height: 1.2; }
  h2, th { font-size: 7.5pt; letter-spacing: 0.5pt; text-transform: uppercase; color: ${COLORS.textMuted}; }
  h2 { margin: 12pt 0 3pt; color: ${COLORS.text}; font-size: 8.5pt; break-after: avoid; }
  p { margin: 2pt 0; }
  table { width: 100%; border-collapse: collapse; }
  table, tr { break-inside: avoid; }
  th, td { padding: 2pt 4pt; border-bottom: 0.5pt solid ${COLORS.border}; text-align: left; vertical-align: top; }
  th:first-child, td:first-child { padding-left: 0; }
  svg { display: block; height: 105pt; margin: 4pt auto 0; }
  .plate { padding: 3pt 9pt; border-radius: 5pt; font-size: 18pt; font-weight: 800; font-style: italic; color: ${COLORS.card}; background: ${COLORS.text}; }
  .columns { display: flex; gap: 18pt; }
  .columns > div { flex: 1; min-width: 0; }
  .figure { margin-right: 6pt; font-size: 18pt; font-weight: 800; }
  .muted { color: ${COLORS.textMuted}; }
  .right { text-align: right; font-weight: 600; }
  .balance { width: 66pt; text-align: center; font-weight: 600; white-space: nowrap; }
  .note { white-space: pre-line; }
  .nowrap { white-space: nowrap; }
  p.tint { margin-top: 5pt; padding: 4pt 6pt; border-radius: 4pt; }
  ${toneRules.join('\n')}
</style>`;
