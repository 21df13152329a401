import { lightColors as colors } from './colors.js';

export const PAGE_MARGIN_PT = 40;

const toneRules = Object.entries(colors.tones).map(
  ([tone, { soft, text }]) => `.tone-${tone} { background: ${soft}; color: ${text}; }`,
);

/** The style sheet of printed reports. Paper is always light. */
export const REPORT_CSS = `
  @page {
    margin: ${PAGE_MARGIN_PT}pt;
    @top-left { content: ''; }
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: ${colors.textMuted}; }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 10pt/1.4 -apple-system, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif;
    color: ${colors.text}; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  header { display: flex; gap: 16pt; padding-bottom: 10pt; margin-bottom: 14pt; border-bottom: 2pt solid ${colors.primary}; }
  header > :first-child { flex: 1; }
  h1 { font-size: 22pt; line-height: 1.2; font-weight: 800; letter-spacing: -0.4pt; }
  h2 { margin: 18pt 0 6pt; font-size: 13pt; font-weight: 800; color: ${colors.primary}; break-after: avoid; }
  h2 .badge { margin-left: 6pt; vertical-align: 1.5pt; }
  footer { margin-top: 16pt; font-size: 8pt; break-before: avoid; }
  footer, dt, th, .muted { color: ${colors.textMuted}; }
  .kind { font-weight: 700; color: ${colors.primary}; }
  .brand { display: flex; align-items: center; align-self: flex-start; gap: 4pt; font-size: 14pt; font-weight: 800; color: ${colors.primary}; }
  .brand svg { width: 22pt; height: 22pt; fill: currentColor; }
  .overview { display: flex; align-items: flex-start; gap: 16pt; }
  .overview dl { flex: 1; grid-template-columns: 1fr 1fr; }
  .map { width: 52%; border-radius: 10pt; }
  dl { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8pt 12pt; break-inside: avoid; }
  dt, th, figcaption { font-size: 8.5pt; }
  dd { font-size: 10.5pt; font-weight: 700; }
  table { width: 100%; border-collapse: collapse; font-size: 9pt; }
  table + table { margin-top: 12pt; }
  tr, figure { break-inside: avoid; }
  th, td { padding: 4pt 6pt; text-align: left; vertical-align: baseline; }
  th { background: ${colors.inset}; overflow-wrap: normal; }
  td { border-bottom: 0.5pt solid ${colors.track}; }
  td.text { min-width: 90pt; }
  td.date, td.number { white-space: nowrap; font-variant-numeric: tabular-nums; }
  .number { text-align: right; }
  .badge { display: inline-block; padding: 1pt 6pt; border-radius: 8pt; font-size: 8pt; font-weight: 700; white-space: nowrap; }
  .notes { white-space: pre-wrap; }
  .photos { display: grid; grid-template-columns: 1fr 1fr; gap: 12pt; margin-bottom: 12pt; break-inside: avoid; }
  .photo { display: block; width: 100%; height: 188pt; margin-bottom: 4pt; border-radius: 8pt; object-fit: contain; background: ${colors.inset}; }
  p.photo { display: flex; align-items: center; justify-content: center; padding: 20pt; text-align: center; }
  ${toneRules.join('\n')}
`;
