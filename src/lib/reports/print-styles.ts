/** Uses system fonts, because the print web view cannot load app assets. The adapter sets margins. */
export const PRINT_STYLES = `
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: #14191A; font: 9.5pt/1.35 -apple-system, Roboto, Inter, 'Helvetica Neue', Arial, sans-serif; overflow-wrap: anywhere; }
h1, h2, .figure strong { font-family: 'Avenir Next', Jost, Roboto, sans-serif; font-weight: 600; }
h1 { font-size: 24pt; line-height: 1.15; }
h2 { padding-bottom: 3pt; border-bottom: 1pt solid #00756A; color: #00756A; font-size: 12pt; break-after: avoid; page-break-after: avoid; }
.label { margin-bottom: 4pt; color: #00756A; font-size: 8.5pt; font-weight: 600; letter-spacing: 1pt; text-transform: uppercase; }
.subtitle { margin-top: 4pt; color: #566062; }
section { margin-top: 15pt; }
tr, figure, .short { break-inside: avoid; page-break-inside: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid #E8ECEC; text-align: left; vertical-align: top; white-space: pre-line; }
th { color: #566062; font-size: 8pt; font-weight: 400; }
.group, .strong, .total { font-weight: 600; }
.end { padding-right: 0; text-align: right; font-variant-numeric: tabular-nums; }
.total { break-before: avoid; }
.total td { border-top: 1.5pt solid #14191A; border-bottom: 0; font-size: 10.5pt; }
.figures { display: flex; justify-content: space-between; padding: 11pt 16pt; border-radius: 8pt; background: #F3F5F5; }
.figure span { display: block; color: #566062; font-size: 8.5pt; }
.figure strong { font-size: 16pt; white-space: nowrap; }
.bar { height: 9pt; margin-top: 2pt; min-width: 1pt; border-radius: 2pt; background: #00756A; }
figure { display: inline-block; width: 50%; padding: 10pt 10pt 0 0; vertical-align: top; }
figcaption { margin-bottom: 4pt; color: #566062; }
img { max-width: 100%; max-height: 290pt; border: 0.5pt solid #DBE0E0; }
`;
