import type { Adapters } from '@/adapters/adapters';
import { createApp } from '@/app/createApp';

import { FakeBillingGateway } from './fakeBillingGateway';
import { FakePushGateway } from './fakePushGateway';
import { TestLogins } from './TestLogins';

/** The production app with test logins, and with fakes for the gateways that need a vendor. */
export function createDevApp(deviceAdapters: Adapters, serverUrl: string) {
  const adapters: Adapters = {
    ...deviceAdapters,
    billingGateway: new FakeBillingGateway(),
    pushGateway: new FakePushGateway(deviceAdapters.notifications),
  };
  return createApp({ adapters, serverUrl, WelcomeFooter: () => <TestLogins serverUrl={serverUrl} /> });
}
