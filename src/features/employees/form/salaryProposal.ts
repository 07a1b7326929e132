import { isValidDate } from '@/shared/format/date';
import { api, type SalaryPreview, type SalaryPreviewInput, type SalarySplit } from '@/store/api';
import { toApiError } from '@/store/apiError';

import type { MemberValues } from './schema';

interface SalaryProposal {
  split: SalarySplit;
  preview: SalaryPreview;
}

interface ProposalRequest {
  monthlyGross: number;
  /** Replaces the server's split of `monthlyGross`. */
  customSplit?: SalarySplit;
  details: SalaryPreviewInput;
}

export const { useProposeSalaryQuery, useLazyProposeSalaryQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // The generated previewSalary is a mutation, which is not cached and reports a lost connection as an unsent write.
    proposeSalary: build.query<SalaryProposal, ProposalRequest>({
      keepUnusedDataFor: 0,
      queryFn: async ({ monthlyGross, customSplit, details }, _api, _options, baseQuery) => {
        const splitResult = customSplit
          ? { data: customSplit, error: undefined }
          : await baseQuery({ url: '/salary-split', params: { monthlyGross } });
        if (splitResult.error) return { error: toApiError(splitResult.error) };

        const split = splitResult.data as SalarySplit;
        const body: SalaryPreviewInput = { ...details, ...split };
        const { data, error } = await baseQuery({ url: '/payroll/salary-previews', method: 'POST', body });
        return error ? { error: toApiError(error) } : { data: { split, preview: data as SalaryPreview } };
      },
    }),
  }),
});

/** Returns the arguments of `proposeSalary` for the form's values, or undefined without a monthly salary. */
export function createProposalRequest(
  { salary, doj, gender, pan }: Pick<MemberValues, 'salary' | 'doj' | 'gender' | 'pan'>,
  memberId?: string,
): ProposalRequest | undefined {
  if (!salary.monthly) return undefined;
  const customSplit = {
    basic: salary.basic || 0,
    hra: salary.hra || 0,
    special: salary.special || 0,
    otherAllowances: salary.otherAllowances || 0,
  };
  return {
    monthlyGross: salary.monthly,
    customSplit: salary.hasCustomSplit ? customSplit : undefined,
    details: {
      memberId,
      gender,
      doj: isValidDate(doj) ? doj : undefined,
      hasPan: pan.trim() !== '',
      pfOptIn: salary.pfOptIn,
      monthlyTds: salary.monthlyTds === null ? undefined : salary.monthlyTds || 0,
    },
  };
}
