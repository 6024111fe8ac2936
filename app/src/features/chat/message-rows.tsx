import { View } from 'react-native';

import type { Conversation, Message } from '@/core/api';
import { describeError, useI18n } from '@/core/i18n';
import { useIsOnline } from '@/core/queries';
import { useSafetyItems, VisibilityBadge } from '@/features/moderation';
import { Button } from '@/ui/button';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';

import { Bubble, ReadMark } from './bubble';
import type { Outgoing } from './use-outbox';

interface SentRowProps {
  message: Message;
  conversation: Conversation;
  onReported: () => void;
}

export function SentRow({ message, conversation: { peer, peerReadUpTo, isBlocked }, onReported }: SentRowProps) {
  const { t } = useI18n();
  const { report, block } = useSafetyItems();
  if (peer?.id === message.senderId) {
    const items = [report({ kind: 'message', id: message.id, author: peer, onGone: onReported })];
    const menu = <Menu label={t('chat.messageOptions')} items={isBlocked ? items : [...items, block(peer)]} />;
    return <Bubble text={message.text} createdAt={message.createdAt} isMine={false} menu={menu} />;
  }
  const isRead = Boolean(message.readAt) || message.position <= peerReadUpTo;
  return (
    <>
      <Bubble
        text={message.text}
        createdAt={message.createdAt}
        isMine
        mark={<ReadMark state={isRead ? 'read' : 'sent'} />}
      />
      <View className="items-end">
        <VisibilityBadge visibility={message.visibility} />
      </View>
    </>
  );
}

interface OutgoingRowProps {
  message: Outgoing;
  onRetry: () => void;
  onDiscard: () => void;
}

export function OutgoingRow({ message: { text, createdAt, state, error }, onRetry, onDiscard }: OutgoingRowProps) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  return (
    <>
      <Bubble text={text} createdAt={createdAt} isMine mark={state !== 'failed' && <ReadMark state={state} />} />
      {state === 'failed' && (
        <View className="flex-row flex-wrap items-center justify-end">
          <Text role="alert" variant="small" tone="danger" className="shrink">
            {[t('chat.unsent'), error ? describeError(error) : ''].join(' ')}
          </Text>
          <Button kind="ghost" label={t('common.delete')} onPress={onDiscard} />
          <Button kind="ghost" label={t('common.retry')} disabled={!isOnline} onPress={onRetry} />
        </View>
      )}
    </>
  );
}
