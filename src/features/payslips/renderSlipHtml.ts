import { formatMoney } from '@/shared/format/money';
import { lightTheme } from '@/shared/theme/themes';
import type { PayslipDocument, SlipFieldGroup, SlipSection } from '@/store/api';

const { colors } = lightTheme;

// The phone's own fonts cover and shape every Indian script.
const STYLES = `
  @page { size: A4; margin: 36pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 9pt/1.45 system-ui, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  p { margin: 0; }
  header, .columns, .amounts { display: flex; justify-content: space-between; gap: 24pt; }
  header { padding-bottom: 8pt; border-bottom: 1.5pt solid ${colors.text}; }
  .columns > div { flex: 1; min-width: 0; }
  .title { font-size: 15pt; font-weight: 700; }
  .secondary { color: ${colors.textSecondary}; font-weight: 400; }
  .end { text-align: right; white-space: nowrap; }
  .draft { margin-top: 8pt; color: ${colors.danger}; font-weight: 700; }
  table { width: 100%; margin-top: 12pt; border-collapse: collapse; }
  tr, .net { break-inside: avoid; }
  th, td { padding: 2pt 8pt; text-align: left; vertical-align: top; }
  th { background: ${colors.background}; }
  .label { width: 108pt; }
  .line td { border-bottom: 0.6pt solid ${colors.divider}; }
  .total { font-weight: 700; }
  .net { margin-top: 12pt; padding: 6pt 8pt; background: ${colors.primaryContainer}; }
  .note { padding: 4pt 8pt 0; }
  footer { margin-top: 12pt; padding: 0 8pt; }
`;

const escapeHtml = (text = '') => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const renderElement = (tag: string, className: string, text?: string) =>
  `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;

const renderColumns = (left: string, right: string) =>
  `<div class="columns"><div>${left}</div><div>${right}</div></div>`;

function renderFields({ title, fields }: SlipFieldGroup, valueClass = ''): string {
  if (fields.length === 0) return '';
  const rows = fields.map(
    ({ label, value }) =>
      `<tr>${renderElement('td', 'label secondary', label)}${renderElement('td', valueClass, value)}</tr>`,
  );
  return `<table><tr><th colspan="2">${escapeHtml(title)}</th></tr>${rows.join('')}</table>`;
}

function renderAttendance({ title, fields }: SlipFieldGroup): string {
  const cells = fields.map(
    ({ label, value }) =>
      `<td>${renderElement('p', 'total', value)}${renderElement('p', 'secondary', label)}</td>`,
  );
  return `<table><tr><th colspan="${cells.length}">${escapeHtml(title)}</th></tr><tr>${cells.join('')}</tr></table>`;
}

function renderSection(section?: SlipSection): string {
  if (!section) return '';
  const renderRow = (className: string, label: string, amount: number, rate?: number) =>
    `<tr class="${className}">
      ${renderElement('td', '', label)}
      ${renderElement('td', 'end secondary', rate === undefined ? '' : formatMoney(rate))}
      ${renderElement('td', 'end', formatMoney(amount))}
    </tr>`;
  const heading = section.rateLabel
    ? renderElement('th', '', section.title) +
      renderElement('th', 'end secondary', section.rateLabel) +
      renderElement('th', 'end secondary', section.amountLabel)
    : `<th colspan="3">${escapeHtml(section.title)}</th>`;

  return `<table>
    <tr>${heading}</tr>
    ${section.lines.map((line) => renderRow('line', line.label, line.amount, line.monthlyRate)).join('')}
    ${renderRow('total', section.totalLabel, section.total)}
  </table>`;
}

/** Lays out a slip for the phone's print engine, in the arrangement of the server's PDF. */
export function renderSlipHtml(slip: PayslipDocument): string {
  return `<!DOCTYPE html>
<html lang="${slip.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(`${slip.title}, ${slip.period}`)}</title>
  <style>${STYLES}</style>
</head>
<body>
  <header>
    <div>${renderElement('p', 'title', slip.employerName)}${renderElement('p', 'secondary', slip.employerAddress)}</div>
    <div class="end">${renderElement('p', 'title', slip.title)}${renderElement('p', 'total', slip.period)}</div>
  </header>
  ${slip.draftNotice ? renderElement('p', 'draft', slip.draftNotice) : ''}
  ${renderColumns(renderFields(slip.employeeDetails), renderFields(slip.payDetails))}
  ${renderAttendance(slip.attendance)}
  ${renderColumns(renderSection(slip.earnings) + renderSection(slip.additions), renderSection(slip.deductions))}
  <div class="net">
    <div class="amounts title">
      ${renderElement('p', '', slip.net.label)}${renderElement('p', 'end', formatMoney(slip.net.amount))}
    </div>
    ${renderElement('p', '', slip.netInWords)}
  </div>
  ${slip.notes.map((note) => renderElement('p', 'note secondary', note)).join('')}
  ${renderColumns(renderFields(slip.yearToDate, 'end'), renderSection(slip.employerContributions))}
  ${renderFields(slip.unpaidDays)}
  ${renderElement('footer', 'secondary', slip.footer)}
</body>
</html>`;
}
