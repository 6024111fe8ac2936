import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import type { Conversation, Person } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { columnOf, Frame } from '@/core/screens/frame';
import { ReadState } from '@/core/screens/loaded';
import { openProfile, PersonAvatar } from '@/features/community';
import { useBlocking, useSafetyItems } from '@/features/moderation';
import { Menu } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { cx, useIsWide } from '@/ui/theme';

import { Composer } from './composer';
import { MessageList } from './message-list';
import { usePeerName } from './peer';
import { useOutbox } from './use-outbox';
import { useReadMarks, useThread } from './use-thread';

function PeerMenu({ peer }: { peer: Person }) {
  const { t } = useI18n();
  const { report, block } = useSafetyItems();
  const profileItems = [
    { label: t('chat.profile'), icon: UserRound, onPress: () => openProfile(peer) },
    report({ kind: 'profile', id: peer.id, author: peer }),
  ];
  return <Menu label={t('chat.options')} items={[...(peer.displayName ? profileItems : []), block(peer)]} />;
}

function Closed({ conversation: { peer, isBlocked } }: { conversation: Conversation }) {
  const { t } = useI18n();
  const { unblock } = useBlocking();
  if (!peer || !isBlocked) return <Notice text={t('error.conversation_closed')} />;
  return <Notice text={t('chat.youBlocked')} action={{ label: t('safety.unblock'), onPress: () => unblock(peer) }} />;
}

export function Thread({ id }: { id: string }) {
  const { t } = useI18n();
  const isWide = useIsWide();
  const peerName = usePeerName();
  const details = useRead('getConversation', { id });
  const thread = useThread(id);
  const outbox = useOutbox(id, thread.data);
  const conversation = details.data;
  const peer = conversation?.peer;
  const newestUnread = thread.data?.find((message) => message.senderId === peer?.id);
  useReadMarks(
    id,
    conversation?.unread && !newestUnread?.readAt ? newestUnread?.position : undefined,
    details.dataUpdatedAt,
  );

  return (
    <Frame
      title={conversation ? peerName(peer) : t('shell.messages')}
      back={isWide ? undefined : '/messages'}
      width="wide"
      isPane={isWide}
      leading={peer && <PersonAvatar person={peer} size={40} />}
      actions={peer && !conversation.isBlocked && <PeerMenu peer={peer} />}
      footer={
        conversation &&
        (conversation.isOpen ? (
          <Composer conversationId={id} onSend={outbox.send} />
        ) : (
          <Closed conversation={conversation} />
        ))
      }
    >
      <View className={cx(columnOf('wide'), 'border-t border-line')}>
        <ReadState query={conversation ? thread : details} />
      </View>
      {conversation && thread.data ? (
        <MessageList conversation={conversation} messages={thread.data} thread={thread} outbox={outbox} />
      ) : (
        <View className="flex-1" />
      )}
    </Frame>
  );
}
