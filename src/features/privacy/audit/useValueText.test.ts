import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import type { AuditField } from '@/store/api';
import { renderAppHook } from '@/testing/render';

import { useValueText } from './useValueText';

interface Contract {
  components: { schemas: Record<string, { enum: string[] }> };
}

const { schemas } = (parse(readFileSync('server/api/openapi.yaml', 'utf8')) as Contract).components;

const OPTION_SCHEMAS: [AuditField, string][] = [
  ['accrual', 'LeaveAccrual'],
  ['appRole', 'AppRole'],
  ['attendanceMode', 'AttendanceMode'],
  ['exportType', 'PayrollExportType'],
  ['gender', 'Gender'],
  ['kind', 'LeaveAdjustmentKind'],
  ['language', 'Language'],
  ['leaveYear', 'LeaveYear'],
  ['locationPolicy', 'LocationPolicy'],
  ['paymentMode', 'PaymentMode'],
  ['ruleSet', 'RuleSet'],
  ['status', 'AttendanceStatus'],
  ['status', 'CorrectionRequestStatus'],
  ['status', 'LeaveStatus'],
];

test.each(['en', 'hi'] as const)('every option of the contract has a text in %s', (language) => {
  const getValueText = renderAppHook(useValueText, { language }).result.current;

  const untranslated = OPTION_SCHEMAS.flatMap(([field, schemaName]) =>
    (schemas[schemaName]?.enum ?? [schemaName]).filter((value) => getValueText(field, value) === value),
  );

  expect(untranslated).toEqual([]);
});

test.each<[AuditField, string, string]>([
  ['esiEmpRate', '0.0075', '0.75%'],
  ['weekOffs', '[0 6]', 'Sunday, Saturday'],
  ['weekOffs', '[]', 'None'],
  ['workedMin', '510', '8h 30m'],
  ['month', '2026-06', 'June 2026'],
  ['doj', '2026-06-09', '09/06/2026'],
  ['state', 'KA', 'Karnataka'],
  ['pfOptIn', 'false', 'No'],
  ['status', '', 'None'],
  ['department', 'true', 'true'],
])('%s of %j reads %j', (field, value, expected) => {
  expect(renderAppHook(useValueText).result.current(field, value)).toBe(expected);
});
