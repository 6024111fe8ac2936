import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { Icon } from '@/ui/icon';
import { LinkedText } from '@/ui/linked-text';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

const marks = { sending: Clock, sent: Check, read: CheckCheck };

export function ReadMark({ state }: { state: keyof typeof marks }) {
  const { t } = useI18n();
  return (
    <View accessible role="img" aria-label={t(`chat.${state}`)}>
      <Icon icon={marks[state]} size={16} tone={state === 'read' ? 'accent' : 'muted'} />
    </View>
  );
}

interface BubbleProps {
  text: string;
  createdAt: string;
  isMine: boolean;
  /** After the time. */
  mark?: ReactNode;
  /** Beside the bubble. */
  menu?: ReactNode;
}

export function Bubble({ text, createdAt, isMine, mark, menu }: BubbleProps) {
  const { format } = useI18n();
  return (
    <View className={cx('flex-row items-center', isMine && 'justify-end')}>
      <View
        className={cx(
          'max-w-[82%] shrink rounded-lg border px-3.5 pb-1.5 pt-2',
          isMine ? 'border-accent-soft bg-accent-soft' : 'border-line bg-surface',
        )}
      >
        <LinkedText text={text} />
        <View className="flex-row items-center justify-end gap-1">
          <Text variant="caption" tone="muted">
            {format.time(createdAt)}
          </Text>
          {mark}
        </View>
      </View>
      {menu ? <View className="opacity-60">{menu}</View> : null}
    </View>
  );
}
