import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Person } from '@/core/api';
import { useNameOf } from '@/features/community';
import { Avatar } from '@/ui/avatar';
import { Icon } from '@/ui/icon';
import { pressOnSpace } from '@/ui/space-key';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import type { Selection } from './selection';

interface PersonButtonProps {
  person: Person;
  onOpen: (person: Person) => void;
  selection?: Selection;
  disabled?: boolean;
  children?: ReactNode;
}

/** The main part of a person's row. It opens their follow-up, or ticks them while selecting. */
export function PersonButton({ person, onOpen, selection, disabled, children }: PersonButtonProps) {
  const nameOf = useNameOf();
  const isTicked = selection?.has(person);
  const tick = selection?.people && (() => selection.toggle(person));
  return (
    <Pressable
      role={tick ? 'checkbox' : 'button'}
      aria-checked={tick && isTicked}
      disabled={disabled}
      onPress={() => (tick ? tick() : onOpen(person))}
      {...(tick && pressOnSpace(tick))}
      className="min-w-0 shrink grow basis-52 flex-row items-center gap-3 p-3 -outline-offset-4 active:opacity-60"
    >
      {tick && !disabled ? (
        <View
          className={cx(
            'h-10 w-10 items-center justify-center rounded-full border-2',
            isTicked ? 'border-accent bg-accent' : 'border-outline',
          )}
        >
          {isTicked && <Icon icon={Check} tone="on-accent" />}
        </View>
      ) : (
        <Avatar name={person.displayName ?? ''} url={person.avatarUrl} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="label" userText tone={disabled ? 'muted' : 'ink'}>
          {nameOf(person)}
        </Text>
        {children}
      </View>
    </Pressable>
  );
}
