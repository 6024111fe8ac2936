import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconType } from './icon';
import { Text } from './text';
import { cx, useColors } from './theme';

const kinds = {
  primary: { box: 'border-accent bg-accent', tone: 'on-accent' },
  secondary: { box: 'border-outline bg-surface', tone: 'ink' },
  ghost: { box: 'border-transparent', tone: 'accent' },
  danger: { box: 'border-danger-soft bg-danger-soft', tone: 'danger' },
} as const;

/** What a notice or an empty state offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  kind?: keyof typeof kinds;
  icon?: IconType;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({ label, onPress, kind = 'primary', icon, busy, disabled, className }: ButtonProps) {
  const { box, tone } = kinds[kind];
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={Boolean(disabled) || busy}
      onPress={() => onPress()}
      className={cx(
        'min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-md border px-4 py-2',
        box,
        disabled ? 'opacity-50' : 'hover:opacity-90 active:opacity-70',
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} size={18} tone={tone} />
      )}
      <Text variant="label" tone={tone} center className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Action {
  icon: IconType;
  disabled?: boolean;
  mirror?: boolean;
}

export function IconButton({ icon, label, onPress, disabled, mirror }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={cx(
        'h-11 w-11 items-center justify-center rounded-full',
        disabled ? 'opacity-30' : 'hover:bg-sunken active:bg-line',
      )}
    >
      <Icon icon={icon} size={22} mirror={mirror} />
    </Pressable>
  );
}
