import { View } from 'react-native';

import { Scroller } from '@/ui/scroller';
import { cx } from '@/ui/theme';

import { columnOf, Frame, type FrameProps, useRefreshControl } from './frame';

export function Screen({ children, ...frame }: FrameProps) {
  return (
    <Frame {...frame}>
      <Scroller refreshControl={useRefreshControl()}>
        <View className={cx(columnOf(frame.width), 'gap-4 pb-8 pt-1')}>{children}</View>
      </Scroller>
    </Frame>
  );
}
