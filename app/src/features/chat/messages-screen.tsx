import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { View } from 'react-native';

import type { ConversationSummary } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Avatar } from '@/ui/avatar';
import { Count } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { ReadMark } from './bubble';
import { useDayNames } from './days';
import { usePeerName } from './peer';
import { Thread } from './thread';

function ConversationRow({ conversation, openId }: { conversation: ConversationSummary; openId?: string }) {
  const { id, peer, unread, preview, isMine, isRead, lastMessageAt } = conversation;
  const peerName = usePeerName();
  const dayNames = useDayNames();
  return (
    <Card
      flush
      onPress={() => (openId ? router.setParams({ id }) : router.push(`/messages/${id}`))}
      className={cx('flex-row items-center gap-3 p-3', id === openId && 'border-accent')}
    >
      <Avatar name={peer?.displayName ?? ''} url={peer?.avatarUrl} size={48} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" userText numberOfLines={1} className="flex-1">
            {peerName(peer)}
          </Text>
          <Text variant="caption" tone={unread > 0 ? 'accent' : 'muted'}>
            {dayNames.brief(lastMessageAt)}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          {isMine && <ReadMark state={isRead ? 'read' : 'sent'} />}
          <Text variant="small" tone={unread > 0 ? 'ink' : 'muted'} userText numberOfLines={1} className="flex-1">
            {preview}
          </Text>
          <Count value={unread} />
        </View>
      </View>
    </Card>
  );
}

function Conversations({ openId }: { openId?: string }) {
  const { t } = useI18n();
  const write = { label: t('chat.new'), onPress: () => router.push('/messages/new') };
  return (
    <ListScreen
      title={t('shell.messages')}
      actions={<IconButton icon={SquarePen} {...write} />}
      pages={usePages('listConversations', {})}
      empty={<EmptyState icon={MessageCircle} text={t('chat.empty')} action={write} />}
      renderItem={(conversation) => <ConversationRow conversation={conversation} openId={openId} />}
    />
  );
}

/** The list or one thread on a phone, and both on a laptop. */
export function MessagesScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const thread = id ? <Thread key={id} id={id} /> : undefined;
  if (!useIsWide()) return thread ?? <Conversations />;
  return (
    <View className="flex-1 flex-row">
      <View className="w-2/5 max-w-md border-e border-line">
        <Conversations openId={id} />
      </View>
      <View className="flex-1 justify-center">
        {thread ?? <EmptyState icon={MessageCircle} text={t('chat.choose')} />}
      </View>
    </View>
  );
}
