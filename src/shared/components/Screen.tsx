import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { OfflineBanner } from './OfflineBanner';
import { contentStyles, ScreenFrame, useContentBottomPadding, type ScreenFrameProps } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenFrameProps, Pick<ScrollViewProps, 'onScroll'> {
  onRefresh?: () => unknown;
  /** Limits the content to the width of a form on wide windows. */
  narrow?: boolean;
  children: ReactNode;
}

/** A scrolling page. Its children are stacked inside the gutter with a gap between them. */
export function Screen({ onRefresh, onScroll, narrow = false, children, ...frame }: ScreenProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding(frame);

  return (
    <ScreenFrame narrow={narrow} {...frame}>
      <ScrollView
        refreshControl={refreshControl}
        onScroll={onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        tabIndex={0}
      >
        {frame.header}
        <View
          style={[
            contentStyles.column,
            contentStyles.stack,
            narrow && contentStyles.narrow,
            { paddingBottom },
          ]}
        >
          <OfflineBanner />
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
