import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, renderHook } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import { AppProviders } from '@/app/AppProviders';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { syncLanguage } from '@/app/syncLanguage';

import { createTestStore, type TestOptions } from './createTestStore';

/** The text of the screen below the one under test: visible once that has gone back. */
export const PREVIOUS_SCREEN_TEXT = 'Previous screen';

const Stack = createNativeStackNavigator();

const PreviousScreen = () => <Text>{PREVIOUS_SCREEN_TEXT}</Text>;

function createTestContext(options: TestOptions) {
  const { device, ...context } = createTestStore(options);
  syncLanguage(context.store);
  return {
    ...context,
    setOnline: (isOnline: boolean) => act(() => device.connection.setValue(isOnline)),
    setForeground: (isForeground: boolean) => act(() => device.foreground.setValue(isForeground)),
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppProviders store={context.store} adapters={context.adapters}>
        {children}
      </AppProviders>
    ),
  };
}

/** Renders a screen in a real stack. The returned `navigate` mock gets `(name, params)` for other routes. */
export function renderScreen<Props>(
  Screen: ComponentType<Props>,
  { params, ...options }: TestOptions & { params?: object } = {},
) {
  const { wrapper, ...context } = createTestContext(options);
  const navigate = jest.fn();

  function recordNavigation({ payload }: NavigationAction) {
    const target = (payload ?? {}) as { name?: string; params?: object };
    if (target.name) navigate(...(target.params ? [target.name, target.params] : [target.name]));
  }

  render(
    <NavigationContainer
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
      onUnhandledAction={recordNavigation}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous" component={PreviousScreen} />
        <Stack.Screen name="Subject" component={Screen as ComponentType} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper },
  );
  return { ...context, navigate };
}

/** Renders `element` as the content of a screen. */
export function renderComponent(element: ReactElement, options: TestOptions = {}) {
  return renderScreen(() => element, options);
}

export function renderAppHook<Result>(useSubject: () => Result, options: TestOptions = {}) {
  const { wrapper, ...context } = createTestContext(options);
  return { ...context, ...renderHook(useSubject, { wrapper }) };
}

/** Renders the app's real navigation, for flows across screens. */
export function renderApp(options: TestOptions = {}) {
  const { wrapper, ...context } = createTestContext(options);
  render(<RootNavigator />, { wrapper });
  return context;
}
