import type { AppRole, PayrollRun } from '@/store/api.generated';

import { ApiClient, createMobile } from '../support/apiClient';

/** A client for each role. */
export type SampleCompany = Record<AppRole, ApiClient>;

export async function signInToDemoCompany(serverUrl: string): Promise<SampleCompany> {
  const signIn = (mobile: string) => new ApiClient(serverUrl, mobile).signIn();
  return {
    owner: await signIn('9000000101'),
    hr: await signIn('9000000102'),
    employee: await signIn('9000000103'),
  };
}

/** Creates users with no history. The owner has no staff, so the others join a second company on `joiningDate`. */
export async function createEmptyCompany(serverUrl: string, joiningDate: string): Promise<SampleCompany> {
  const createOwner = async () => (await new ApiClient(serverUrl, createMobile()).signIn()).createCompany();
  const employer = await createOwner();
  return {
    owner: await createOwner(),
    hr: await employer.addMember({ name: 'Meera Nair', appRole: 'hr', doj: joiningDate }),
    employee: await employer.addMember({ doj: joiningDate }),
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
