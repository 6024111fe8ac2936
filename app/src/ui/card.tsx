import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { cx } from './theme';

interface CardProps {
  onPress?: () => void;
  label?: string;
  /** Without padding, for pictures and rows. */
  flush?: boolean;
  className?: string;
  children?: ReactNode;
}

export function Card({ onPress, label, flush, className = '', children }: CardProps) {
  const box = cx(
    'overflow-hidden rounded-lg border',
    // Of two classes the style sheet's order picks the winner, so a default steps aside for the caller's.
    !/\bbg-/.test(className) && 'bg-surface',
    !/\bborder-[a-z]{2}/.test(className) && 'border-line',
    !flush && 'p-4',
    className,
  );
  if (!onPress) return <View className={box}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={cx(box, 'hover:border-outline active:opacity-80')}
    >
      {children}
    </Pressable>
  );
}
