import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Conversation, Message } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { columnOf } from '@/core/screens/frame';
import { Button, IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import { isSameDay, useDayNames } from './days';
import { OutgoingRow, SentRow } from './message-rows';
import type { Outgoing, useOutbox } from './use-outbox';
import type { useThread } from './use-thread';

const stayAtEnd = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  conversation: Conversation;
  messages: Message[];
  thread: ReturnType<typeof useThread>;
  outbox: ReturnType<typeof useOutbox>;
}

export function MessageList({ conversation, messages, thread, outbox }: MessageListProps) {
  const { t } = useI18n();
  const dayNames = useDayNames();
  const list = useRef<FlashListRef<Message | Outgoing>>(null);
  const [isFarUp, setIsFarUp] = useState(false);
  const rows = [...[...messages].reverse(), ...outbox.items];
  const lastWritten = outbox.items.at(-1)?.id;

  useEffect(() => {
    if (lastWritten) list.current?.scrollToEnd({ animated: false });
  }, [lastWritten]);

  function renderRow(row: Message | Outgoing, previous: Message | Outgoing | undefined) {
    return (
      <View key={row.id} className={cx(columnOf('wide'), 'gap-1 pb-1.5')}>
        {!(previous && isSameDay(previous.createdAt, row.createdAt)) && (
          <Text variant="caption" tone="muted" center className="pb-1 pt-3">
            {dayNames.heading(row.createdAt)}
          </Text>
        )}
        {'position' in row ? (
          <SentRow message={row} conversation={conversation} onReported={() => thread.forget(row.id)} />
        ) : (
          <OutgoingRow message={row} onRetry={() => outbox.retry(row)} onDiscard={() => outbox.discard(row.id)} />
        )}
      </View>
    );
  }

  return (
    <View role="log" className="flex-1">
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => renderRow(item, rows[index - 1])}
        maintainVisibleContentPosition={stayAtEnd}
        keyboardShouldPersistTaps="handled"
        onStartReached={thread.older?.load}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          setIsFarUp(contentSize.height - contentOffset.y > 1.5 * layoutMeasurement.height)
        }
        ListHeaderComponent={
          <View className={cx(columnOf('wide'), 'min-h-16 justify-center')}>
            {thread.older ? (
              <Button kind="ghost" label={t('chat.older')} busy={thread.older.isLoading} onPress={thread.older.load} />
            ) : (
              <Text variant="small" tone="muted" center>
                {t('chat.start')}
              </Text>
            )}
          </View>
        }
        ListFooterComponent={<View className="h-2" />}
      />
      {isFarUp && (
        <View className="absolute bottom-3 end-4 rounded-full border border-outline bg-surface">
          <IconButton icon={ArrowDown} label={t('chat.latest')} onPress={() => list.current?.scrollToEnd()} />
        </View>
      )}
    </View>
  );
}
