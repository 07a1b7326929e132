import type { AppRole, PayrollRun } from '@/store/api.generated';

import { ApiClient, createMobile } from '../support/apiClient';

/** A client for each role of one company. */
export type SampleCompany = Record<AppRole, ApiClient>;

export async function signInToDemoCompany(serverUrl: string): Promise<SampleCompany> {
  const signIn = (mobile: string) => new ApiClient(serverUrl, mobile).signIn();
  return {
    owner: await signIn('9000000101'),
    hr: await signIn('9000000102'),
    employee: await signIn('9000000103'),
  };
}

/** Creates a company whose members joined on `joiningDate` and have no history. */
export async function createEmptyCompany(serverUrl: string, joiningDate: string): Promise<SampleCompany> {
  const owner = await (await new ApiClient(serverUrl, createMobile()).signIn()).createCompany();
  return {
    owner,
    hr: await owner.addMember({ name: 'Meera Nair', appRole: 'hr', doj: joiningDate }),
    employee: await owner.addMember({ doj: joiningDate }),
  };
}

/** Returns the id of the first item that GET `listPath` returns. Throws when the list is empty. */
export async function getFirstId(client: ApiClient, listPath: string): Promise<string> {
  const { items } = await client.get<{ items: { id: string }[] }>(listPath);
  if (!items[0]) throw new Error(`GET ${listPath} returned no items`);
  return items[0].id;
}

/** Returns the id of the run for `month`, and generates its draft when there is none. */
export async function ensureRunId(manager: ApiClient, month: string): Promise<string> {
  const { items } = await manager.get<{ items: PayrollRun[] }>('/payroll/runs');
  const run = items.find((item) => item.month === month);
  return (run ?? (await manager.post<PayrollRun>('/payroll/runs', { month }))).id;
}
