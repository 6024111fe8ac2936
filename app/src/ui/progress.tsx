import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from './text';
import { useColors, useUiLocale } from './theme';

const fills = { accent: 'accent', gold: 'gold-bright', danger: 'danger' } as const;

interface ProgressProps {
  percent: number;
  /** The name that a screen reader says. */
  label: string;
  tone?: keyof typeof fills;
}

const clamp = (percent: number) => Math.min(100, Math.max(0, Math.round(percent)));

const semantics = (value: number, label: string) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': value,
  }) as const;

export function ProgressBar({ percent, label, tone = 'accent' }: ProgressProps) {
  const colors = useColors();
  const value = clamp(percent);
  return (
    <View {...semantics(value, label)} className="h-2 flex-row overflow-hidden rounded-full bg-line">
      <View className="rounded-full" style={{ width: `${value}%`, backgroundColor: colors[fills[tone]] }} />
    </View>
  );
}

/** Shows the percentage in its middle, unless it is given something else to show. */
export function ProgressRing({
  percent,
  label,
  tone = 'accent',
  size = 56,
  children,
}: ProgressProps & { size?: number; children?: ReactNode }) {
  const { isRtl, formatPercent } = useUiLocale();
  const colors = useColors();
  const value = clamp(percent);
  const strokeWidth = Math.max(4, size / 12);
  const ring = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * ring.r;
  return (
    <View {...semantics(value, label)} className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute" style={{ transform: [{ scaleX: isRtl ? -1 : 1 }, { rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.line} />
          {value > 0 && (
            <Circle
              {...ring}
              stroke={colors[fills[tone]]}
              strokeLinecap="round"
              strokeDasharray={[(length * value) / 100, length]}
            />
          )}
        </Svg>
      </View>
      {children ?? (
        <Text variant="caption" center allowFontScaling={false} style={{ fontSize: Math.min(16, size * 0.23) }}>
          {formatPercent(value)}
        </Text>
      )}
    </View>
  );
}
