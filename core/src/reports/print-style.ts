export const PAGE_MARGIN_MM = 14;

const INK = '#111827';
const MUTED = '#5B6472';
const NAVY = '#0A2540';
const PRIMARY = '#0F4C81';
const TINT = '#E8EFF7';
const RULE = '#D7DCE3';

/** Names no paper size, so that one page suits both A4 and Letter. */
export const PRINT_STYLE = `
@page {
  margin: ${PAGE_MARGIN_MM}mm;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); color: ${MUTED}; font: 8pt sans-serif; }
}
* { box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body {
  margin: 0; background: #fff; color: ${INK}; overflow-wrap: anywhere;
  font: 10pt/1.4 Inter, -apple-system, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif;
}
@media screen { body { padding: ${PAGE_MARGIN_MM}mm; } }

.masthead {
  display: flex; justify-content: space-between; align-items: flex-end; gap: 18pt;
  padding-bottom: 8pt; margin-bottom: 12pt; border-bottom: 2pt solid ${PRIMARY};
}
.masthead strong { max-width: 45%; color: ${PRIMARY}; font-size: 12pt; text-align: right; }
h1 { margin: 0; color: ${NAVY}; font-size: 20pt; line-height: 1.2; letter-spacing: -0.3pt; }
h2 { margin: 16pt 0 6pt; color: ${NAVY}; font-size: 12.5pt; break-after: avoid; }
h3 { margin: 10pt 0 4pt; font-size: 10.5pt; break-after: avoid; }
p { margin: 4pt 0; white-space: pre-line; }
.note { color: ${MUTED}; font-size: 8.5pt; font-weight: 400; }

table { width: 100%; border-collapse: collapse; }
tr, img, dl > div { break-inside: avoid; }
th, td { padding: 5pt 6pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${RULE}; }
th { background: ${TINT}; color: ${NAVY}; font-size: 8.5pt; border-bottom: 0; overflow-wrap: normal; }
.numeric { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.total { break-before: avoid; }
.total td { font-weight: 700; border-top: 1pt solid ${NAVY}; border-bottom: 0; }

dl { margin: 6pt 0; }
dt { color: ${MUTED}; font-size: 8.5pt; }
dd { margin: 0; font-weight: 600; }
.facts { display: grid; grid-template-columns: repeat(3, 1fr); gap: 7pt 14pt; }
.figures { display: flex; gap: 8pt; }
.figures > div { flex: 1; padding: 8pt 10pt; border-radius: 6pt; background: ${TINT}; }
.figures dd { color: ${NAVY}; font-size: 15pt; font-weight: 700; }

.badge { padding: 1pt 6pt; border-radius: 8pt; font-size: 8.5pt; font-weight: 600; white-space: nowrap; }
.good { background: #ECFDF5; color: #047857; }
.warning { background: #FEF3C7; color: #92400E; }
.bad { background: #FEE2E2; color: #B91C1C; }
`;
