import { getLocales } from 'expo-localization';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import type { Adapters } from '@/adapters/adapters';
import { WelcomeFooterContext } from '@/features/auth/components/WelcomeFooterContext';
import { createStore } from '@/store/store';

import { App } from './App';
import { AppProviders } from './AppProviders';
import { syncLanguage } from './syncLanguage';

interface AppOptions {
  adapters: Adapters;
  /** The server's origin, such as https://hr.example.com. */
  serverUrl: string;
  /** Rendered below the sign-in card. */
  WelcomeFooter?: ComponentType;
}

/** Returns the root component. Each entry point calls it once. */
export function createApp({ adapters, serverUrl, WelcomeFooter }: AppOptions): ComponentType {
  void preventAutoHideAsync();
  const deviceLanguage = getLocales()[0].languageCode === 'hi' ? 'hi' : 'en';
  const store = createStore({ adapters, serverUrl, deviceLanguage });
  syncLanguage(store);

  return function Root() {
    return (
      <AppProviders store={store} adapters={adapters}>
        <WelcomeFooterContext value={WelcomeFooter ? <WelcomeFooter /> : null}>
          <App />
        </WelcomeFooterContext>
      </AppProviders>
    );
  };
}
