import type { PayslipDocument } from '@/store/api';

/** June 2026 at basic ₹20,000 and HRA ₹10,000, with PF and ₹500 of TDS. */
export function createPayslipDocument(overrides: Partial<PayslipDocument> = {}): PayslipDocument {
  return {
    language: 'en',
    fileName: 'salary-slip-2026-06-asha-rao.pdf',
    title: 'Salary slip',
    period: 'June 2026',
    employerName: 'Rao Textiles',
    employeeName: 'Asha Rao',
    employeeDetails: { title: 'Employee', fields: [{ label: 'Designation', value: 'Cashier' }] },
    payDetails: { title: 'Payment and accounts', fields: [{ label: 'Bank account', value: '••••••••6789' }] },
    attendance: { title: 'Attendance', fields: [{ label: 'Paid days', value: '30' }] },
    unpaidDays: { title: 'Unpaid dates', fields: [] },
    earnings: {
      title: 'Earnings',
      rateLabel: 'Monthly rate',
      amountLabel: 'Earned',
      lines: [
        { label: 'Basic', monthlyRate: 2_000_000, amount: 2_000_000, explanation: 'All 30 days are paid.' },
        { label: 'HRA', monthlyRate: 1_000_000, amount: 1_000_000, explanation: 'All 30 days are paid.' },
      ],
      totalLabel: 'Gross earnings',
      total: 3_000_000,
    },
    deductions: {
      title: 'Deductions',
      lines: [
        { label: 'Provident fund (PF)', amount: 180_000, explanation: '12% of ₹15,000.' },
        { label: 'Income tax (TDS)', amount: 50_000, explanation: '₹1,500 so far this year.' },
      ],
      totalLabel: 'Total deductions',
      total: 230_000,
    },
    net: { label: 'Net pay', amount: 2_770_000, explanation: '₹30,000 earned − ₹2,300 deducted = ₹27,700' },
    netInWords: 'Rupees Twenty-Seven Thousand Seven Hundred Only',
    yearToDate: {
      title: 'Year to date (2026-27)',
      fields: [{ label: 'Take-home so far', value: '₹83,100' }],
    },
    notes: [],
    footer: 'This slip is computer-generated and needs no signature.',
    ...overrides,
  };
}
