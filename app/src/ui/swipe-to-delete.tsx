import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Animated, PanResponder, Platform, View, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { useUiLocale } from './theme';

const startsAfter = 12;
const deletesAfter = 110;

// Leaves sideways drags to the row, and scrolling to the browser.
const inBrowser = Platform.OS === 'web' ? ({ touchAction: 'pan-y', userSelect: 'none' } as ViewStyle) : undefined;

/**
 * Deletes a row that is dragged towards the start of the line. Offer a button as well.
 * Not gesture-handler's Swipeable, which breaks in a right-to-left page.
 */
export function SwipeToDelete({ onDelete, children }: { onDelete?: () => void; children: ReactNode }) {
  const towardsStart = useUiLocale().isRtl ? 1 : -1;
  const [shift] = useState(() => new Animated.Value(0));
  const [isDragged, setIsDragged] = useState(false);
  const [swipes, setSwipes] = useState(0);

  // Made anew during a drag, the responder would forget how far that has come. So it only sets state.
  const { panHandlers } = useMemo(() => {
    const settle = () =>
      Animated.timing(shift, { toValue: 0, duration: 150, useNativeDriver: false }).start(() => setIsDragged(false));
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        dx * towardsStart > startsAfter && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant: () => setIsDragged(true),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dx }) => shift.setValue(Math.max(0, dx * towardsStart) * towardsStart),
      onPanResponderRelease(_, { dx }) {
        if (dx * towardsStart > deletesAfter) setSwipes((count) => count + 1);
        settle();
      },
      onPanResponderTerminate: settle,
    });
  }, [shift, towardsStart]);

  const remove = useEffectEvent(() => onDelete?.());
  useEffect(() => {
    if (swipes > 0) remove();
  }, [swipes]);

  if (!onDelete) return children;
  return (
    <View {...panHandlers} className="overflow-hidden rounded-lg" style={inBrowser}>
      {isDragged && (
        <View className="absolute inset-0 flex-row items-center justify-end rounded-lg bg-danger px-6">
          <Icon icon={Trash} tone="ground" size={22} />
        </View>
      )}
      {/* A mouse that lets go on the row would otherwise click it. */}
      <Animated.View style={{ transform: [{ translateX: shift }], pointerEvents: isDragged ? 'none' : 'auto' }}>
        {children}
      </Animated.View>
    </View>
  );
}
