import { combineQueries, type QueryResult } from '@/shared/components/queryResult';
import {
  useGetPayrollRulesQuery,
  useListOfficesQuery,
  useListShiftsQuery,
  type OfficeList,
  type PayrollRules,
  type ShiftList,
} from '@/store/api';
import { ALL_RECORDS } from '@/store/pageLimits';

export interface CompanySetup {
  offices: OfficeList;
  shifts: ShiftList;
  rules: PayrollRules;
}

/** Loads the settings that decide which fields a member has, and their options. */
export function useCompanySetup(): QueryResult<CompanySetup> {
  return combineQueries({
    offices: useListOfficesQuery(ALL_RECORDS),
    shifts: useListShiftsQuery(ALL_RECORDS),
    rules: useGetPayrollRulesQuery({}),
  });
}
