import { View } from 'react-native';

import { Icon, type IconType } from './icon';
import { Text } from './text';
import { cx, useUiLocale } from './theme';

export const softGrounds = {
  neutral: 'bg-sunken',
  accent: 'bg-accent-soft',
  gold: 'bg-gold-soft',
  danger: 'bg-danger-soft',
};

interface BadgeProps {
  label: string;
  tone?: keyof typeof softGrounds;
  icon?: IconType;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const ink = tone === 'neutral' ? 'muted' : tone;
  return (
    // The outer row keeps the pill from stretching in a column.
    <View className="max-w-full flex-row items-center">
      <View className={cx('shrink flex-row items-center gap-1 rounded-full px-2.5 py-1', softGrounds[tone])}>
        {icon && <Icon icon={icon} size={14} tone={ink} />}
        <Text variant="caption" tone={ink} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** How many things are waiting. Nothing at zero. */
export function Count({ value }: { value: number }) {
  const { formatNumber } = useUiLocale();
  if (value === 0) return null;
  return (
    <View className="min-h-5 min-w-5 justify-center rounded-full bg-accent px-1.5">
      <Text variant="caption" tone="on-accent" center maxFontSizeMultiplier={1.3}>
        {value > 99 ? `${formatNumber(99)}+` : formatNumber(value)}
      </Text>
    </View>
  );
}
