import { useNavigationState } from '@react-navigation/native';
import { createElement, lazy, Suspense, useReducer, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { SheetContext } from '@/shared/components/SheetContext';
import { Spinner } from '@/shared/components/Spinner';
import { Stack } from '@/shared/components/Stack';
import type { RouteDefinition, RouteName, ScreenProps } from '@/shared/navigation/routes';

import { ErrorBoundary } from '../ErrorBoundary';

type Props = ScreenProps<RouteName>;

const loadingFallback = (
  <Stack fill align="center" justify="center">
    <Spinner size="large" />
  </Stack>
);

/** Returns a screen that loads its module on first render, inside an error boundary of its own. */
export function createLazyScreen({ load, presentation }: RouteDefinition<RouteName>): ComponentType<Props> {
  const isSheet = presentation === 'modal' && Platform.OS === 'ios';
  let component = lazy(load);
  // React.lazy caches a rejection, such as a failed download in a browser, so a retry needs a new one.
  const resetComponent = () => {
    component = lazy(load);
  };

  return function LazyScreen(props) {
    const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
    const hasPreviousScreen = useNavigationState((state) => state.index > 0);

    function retryLoad() {
      resetComponent();
      forceRender();
    }

    return (
      <ErrorBoundary onRetry={retryLoad} onBack={hasPreviousScreen ? props.navigation.goBack : undefined}>
        <SheetContext value={isSheet}>
          <Suspense fallback={loadingFallback}>{createElement(component, props)}</Suspense>
        </SheetContext>
      </ErrorBoundary>
    );
  };
}
