import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { Pressable, View } from 'react-native';

import type { Attention, Person } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline } from '@/core/queries';
import { useStartChat } from '@/features/chat';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import type { Coaching } from './coaching';
import { PersonButton } from './person-button';
import type { Selection } from './selection';
import { Signals } from './signals';

interface AttentionRowProps {
  person: Attention;
  coaching: Coaching;
  onOpen?: (person: Person) => void;
  selection?: Selection;
  isOpen?: boolean;
}

export const openFollowUp = ({ id }: Person) => router.push(`/team/${id}`);

export function AttentionRow({ person, coaching, onOpen = openFollowUp, selection, isOpen }: AttentionRowProps) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const chat = useStartChat();
  const actions = [
    { icon: MessageCircle, label: t('chat.message'), onPress: () => chat.mutate(person.id), disabled: !isOnline },
    { icon: ListPlus, label: t('team.task'), onPress: () => coaching.assign([person]) },
    { icon: NotebookPen, label: t('team.note'), onPress: () => coaching.note(person) },
  ];
  return (
    <Card flush className={cx(isOpen && 'border-accent')}>
      <View className="flex-row">
        <PersonButton person={person} onOpen={onOpen} selection={selection}>
          <Signals signals={person.signals} />
        </PersonButton>
      </View>
      {!selection?.people && (
        <View role="group" aria-label={person.displayName} className="flex-row flex-wrap border-t border-line">
          {actions.map(({ icon, label, onPress, disabled }) => (
            <Pressable
              key={label}
              role="button"
              disabled={disabled}
              onPress={() => onPress()}
              className={cx(
                'min-h-11 grow flex-row items-center justify-center gap-1.5 px-2 -outline-offset-4',
                disabled ? 'opacity-50' : 'hover:bg-ground active:bg-sunken',
              )}
            >
              <Icon icon={icon} size={16} tone="accent" />
              <Text variant="caption" tone="accent">
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    </Card>
  );
}
