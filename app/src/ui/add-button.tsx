import Plus from 'lucide-react-native/icons/plus';
import { Pressable } from 'react-native';

import { type Action, Button } from './button';
import { Icon } from './icon';
import { useIsWide } from './theme';

/** A list's main action, for its header. It shows its label where there is room. */
export function AddButton({ label, onPress }: Action) {
  if (useIsWide()) return <Button icon={Plus} label={label} onPress={onPress} />;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-full bg-accent hover:opacity-90 active:opacity-70"
    >
      <Icon icon={Plus} size={24} tone="on-accent" />
    </Pressable>
  );
}
