import { LIGHT_COLORS as colors } from '../../theme/colors';

// Every size is in em, so that the body's font size scales the whole page.
export const SHEET_PDF_CSS = `
  @page { size: A4; margin: 0 }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { margin: 0; padding: 4vw; color: ${colors.text}; line-height: 1.25;
    font-family: -apple-system, Inter, Roboto, sans-serif; font-variant-numeric: tabular-nums }
  header { display: flex; align-items: center; gap: 1.2em; margin-bottom: 1em }
  header div { flex: 1; min-width: 0 }
  header img { max-width: 12em; max-height: 4.6em }
  h1 { margin: 0; font-size: 2.1em; letter-spacing: -0.02em }
  h1, header p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  h2 { margin: 0 0 0.3em; font-size: 1em; letter-spacing: 0.06em; text-transform: uppercase }
  p { margin: 0; overflow-wrap: anywhere }
  .plate { padding: 0.15em 0.45em; border-radius: 0.2em; background: ${colors.text};
    color: ${colors.card}; font-size: 3em; font-weight: 800; font-style: italic }
  .muted, small { color: ${colors.textMuted} }
  .box { margin-bottom: 0.9em; padding: 0.7em 1em; border: 0.12em solid; border-radius: 0.6em }
  .changes { border-color: ${colors.warning} }
  .changes ul { margin: 0; padding: 0; columns: 2; column-gap: 2em; list-style: none; font-size: 1.1em }
  .changes li { overflow: hidden; padding: 0.12em 0; white-space: nowrap; text-overflow: ellipsis }
  .signed { color: ${colors.success} }
  .unsigned, .voided { color: ${colors.danger} }
  main { display: flex; gap: 2em }
  main > div { flex: 1; min-width: 0 }
  section { margin-bottom: 0.9em }
  section h2 { padding-bottom: 0.2em; border-bottom: 0.14em solid ${colors.text} }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  th, td { overflow: hidden; padding: 0.16em 0.3em; white-space: nowrap; text-overflow: ellipsis;
    border-bottom: 0.06em solid ${colors.border} }
  th { padding-left: 0; text-align: left; font-weight: 400 }
  td { text-align: center; font-weight: 700 }
  thead td, thead th { color: ${colors.textMuted}; font-size: 0.8em }
  td small { display: block; font-size: 0.75em; font-weight: 400 }
  .changed { background: ${colors.warningTint} }
  .changed small { color: ${colors.warning} }
  .notes { margin-top: 0.3em; font-style: italic }
`;
