import { createPayslipDocument } from '@/testing/payslipDocumentFixtures';

import { renderSlipHtml } from './renderSlipHtml';

test('prints every line, the totals and the net in words', () => {
  const slip = createPayslipDocument();

  const html = renderSlipHtml(slip);

  for (const { label } of [...slip.earnings.lines, ...slip.deductions.lines]) expect(html).toContain(label);
  for (const text of ['₹30,000', '₹2,300', '₹27,700', slip.netInWords]) expect(html).toContain(text);
});

test('keeps names and notes as text', () => {
  const html = renderSlipHtml(createPayslipDocument({ employerName: 'Rao & <b>Sons', notes: ['<i>Agreed'] }));

  expect(html).toContain('Rao &#38; &#60;b&#62;Sons');
  expect(html).not.toContain('<i>');
});

test('marks a draft', () => {
  expect(renderSlipHtml(createPayslipDocument({ draftNotice: 'Draft.' }))).toContain('Draft.');
});

test('omits the unpaid dates of a fully paid month', () => {
  expect(renderSlipHtml(createPayslipDocument())).not.toContain('Unpaid dates');
});
