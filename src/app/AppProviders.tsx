import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { Adapters } from '@/adapters/adapters';
import { AdaptersContext } from '@/adapters/useAdapters';
import { OverlayHost } from '@/shared/components/OverlayHost';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { refreshHome } from '@/store/homeCache';
import { useAppSelector } from '@/store/hooks';
import { selectAppearance } from '@/store/settingsSlice';
import { subscribeToDeviceStatus, type AppStore } from '@/store/store';

import { OfflineWriteToast } from './OfflineWriteToast';
import { PlatformRoot } from './PlatformRoot';

interface AppProvidersProps {
  store: AppStore;
  adapters: Adapters;
  children: ReactNode;
}

export function AppProviders({ store, adapters, children }: AppProvidersProps) {
  useEffect(() => subscribeToDeviceStatus(store, adapters.deviceStatus), [store, adapters]);
  useEffect(() => store.dispatch(refreshHome()), [store]);

  return (
    <Provider store={store}>
      <AdaptersContext value={adapters}>
        <SafeAreaProvider>
          <PlatformRoot>
            <StoredThemeProvider>
              {children}
              <OverlayHost />
              <OfflineWriteToast />
            </StoredThemeProvider>
          </PlatformRoot>
        </SafeAreaProvider>
      </AdaptersContext>
    </Provider>
  );
}

function StoredThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeProvider appearance={useAppSelector(selectAppearance)}>{children}</ThemeProvider>;
}
