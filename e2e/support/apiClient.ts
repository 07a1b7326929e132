import { randomInt, randomUUID } from 'node:crypto';

import type { CompanyInput, Member, MemberInput, PunchType, Session } from '@/store/api.generated';

import { readLatestCode } from '../../dev/readLatestCode';

export const OFFICE_COORDINATES = { latitude: 12.9716, longitude: 77.5946 };

export function createMobile(): string {
  return String(randomInt(7_000_000_000, 8_000_000_000));
}

/** Calls the API as one user, to arrange a test's data. A response outside 2xx throws. */
export class ApiClient {
  private session: Session | null = null;

  constructor(
    private readonly serverUrl: string,
    readonly mobile: string,
  ) {}

  get member(): Member {
    if (!this.session?.member) throw new Error(`${this.mobile} has no selected company`);
    return this.session.member;
  }

  async send<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${this.serverUrl}/api/v1${path}`, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(this.session && { Authorization: `Bearer ${this.session.accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return (response.status === 204 ? undefined : await response.json()) as Result;
  }

  get<Result>(path: string): Promise<Result> {
    return this.send('GET', path);
  }

  post<Result>(path: string, body?: object): Promise<Result> {
    return this.send('POST', path, body);
  }

  async requestCode(): Promise<string> {
    await this.post('/auth/otp/request', { mobile: this.mobile });
    return readLatestCode(this.serverUrl, this.mobile);
  }

  async signIn(): Promise<this> {
    this.session = await this.post('/auth/otp/verify', {
      mobile: this.mobile,
      code: await this.requestCode(),
    });
    return this;
  }

  async createCompany(overrides: Partial<CompanyInput> = {}): Promise<this> {
    const { latitude: lat, longitude: lng } = OFFICE_COORDINATES;
    this.session = await this.post('/companies', {
      name: 'Verma Stores',
      state: 'KA',
      payrollDay: 1,
      ownerName: 'Asha Verma',
      office: { name: 'Main shop', lat, lng, radiusM: 100 },
      ...overrides,
    } satisfies CompanyInput);
    return this;
  }

  /** Punches at the office. `deviceAt` should be the server's time. */
  async punch(type: PunchType, deviceAt: string): Promise<void> {
    const { latitude: lat, longitude: lng } = OFFICE_COORDINATES;
    await this.post('/punches', { id: randomUUID(), type, deviceAt, lat, lng });
  }

  /** Adds a member to this user's company, and returns a client that is signed in as that member. */
  async addMember(overrides: MemberInput = {}): Promise<ApiClient> {
    const input = {
      name: 'Ravi Kumar',
      mobile: createMobile(),
      doj: '2026-01-01',
      salary: { basic: 2_000_000, hra: 1_000_000, pfOptIn: true },
      ...overrides,
    } satisfies MemberInput;
    await this.post('/members', input);
    return new ApiClient(this.serverUrl, input.mobile).signIn();
  }
}
