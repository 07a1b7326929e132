import type { Member, MemberList, PunchType } from '@/store/api.generated';

import { ApiClient } from '../support/apiClient';

const WATCHMAN = 'Bahadur Thapa';
const SUNDAYS_AND_HOLIDAY = [18, 20, 25];

/** The days of October on which a member who is employed does not come. */
const DAYS_AWAY: Record<string, number[]> = {
  'Harish Patil': [15],
  'Imran Khan': [19, 21],
  'Geeta Rao': [22],
};

/** `day` counts from 01/10/2026, so 32 is 01/11/2026. */
function toDate(day: number): string {
  return new Date(Date.UTC(2026, 9, day)).toISOString().slice(0, 10);
}

/** The employees who have smartphones. They punch through the API, as their phones would. */
export class ShopFloor {
  private readonly clients = new Map<string, ApiClient>();

  constructor(
    private readonly serverUrl: string,
    private readonly setClock: (instant: string) => Promise<void>,
  ) {}

  getClient(name: string): ApiClient {
    const client = this.clients.get(name);
    if (!client) throw new Error(`${name} has not signed in`);
    return client;
  }

  async signInInvited(owner: ApiClient): Promise<void> {
    const { items } = await owner.get<MemberList>('/members?status=invited');
    const signIn = async ({ name, mobile }: Member) =>
      mobile && this.clients.set(name, await new ApiClient(this.serverUrl, mobile).signIn());
    await Promise.all(items.map(signIn));
  }

  remove(name: string): void {
    this.clients.delete(name);
  }

  /** Works both shifts on the days from `firstDay` to `lastDay`, and leaves the clock at 06:05 on the next. */
  async work(firstDay: number, lastDay: number): Promise<void> {
    for (let day = firstDay; day <= lastDay; day += 1) {
      if (SUNDAYS_AND_HOLIDAY.includes(day)) continue;
      const dayStaff = [...this.clients.keys()].filter(
        (name) => name !== WATCHMAN && !DAYS_AWAY[name]?.includes(day),
      );
      await this.punchAll(dayStaff, 'in', day, '09:25');
      await this.punchAll(dayStaff, 'out', day, '18:35');
      await this.punchAll([WATCHMAN], 'in', day, '21:55');
      await this.punchAll([WATCHMAN], 'out', day + 1, '06:05');
    }
  }

  private async punchAll(names: string[], type: PunchType, day: number, timeOfDay: string): Promise<void> {
    const instant = `${toDate(day)}T${timeOfDay}:00+05:30`;
    await this.setClock(instant);
    await Promise.all(names.map((name) => this.getClient(name).punch(type, instant)));
  }
}
