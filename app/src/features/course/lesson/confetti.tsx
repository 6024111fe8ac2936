import { Animated, View } from 'react-native';

import { useEntrance } from '@/ui/motion';
import { useColors } from '@/ui/theme';

// Two fans, which stay inside a card on the smallest phone.
const pieces = Array.from({ length: 22 }, (_, index) => {
  const angle = ((index - 10.5) / 11) * 0.8;
  const reach = 92 + ((index * 17) % 42);
  return { x: (index % 2 ? -1 : 1) * reach * Math.cos(angle), y: 0.8 * reach * Math.sin(angle), turn: index * 47 };
});

/** Bursts from the middle of its parent, and stays around it. */
export function Confetti() {
  const colors = useColors();
  const move = useEntrance(900);
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      {pieces.map(({ x, y, turn }, index) => (
        <Animated.View
          key={index}
          style={{
            position: 'absolute',
            width: index % 3 ? 12 : 6,
            height: 6,
            borderRadius: 3,
            backgroundColor: index % 5 < 2 ? colors.accent : colors['gold-bright'],
            opacity: move(0, 1),
            transform: [{ translateX: move(0, x) }, { translateY: move(0, y) }, { rotate: `${turn}deg` }],
          }}
        />
      ))}
    </View>
  );
}
