import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ListedMember } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import type { FrameProps } from '@/core/screens/frame';
import { ListScreen } from '@/core/screens/list-screen';
import { useMe } from '@/core/session/me';
import { useStartChat } from '@/features/chat';
import { CommunityTabs, openProfile } from '@/features/community';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';

interface MemberListProps extends Pick<FrameProps, 'title' | 'back'> {
  header?: ReactNode;
  without?: string;
  onChoose: (member: ListedMember) => void;
}

function MemberList({ header, without, onChoose, ...frame }: MemberListProps) {
  const { t } = useI18n();
  const [q, setQuery] = useState<string>();
  const pages = usePages('listMembers', { q });
  return (
    <ListScreen
      {...frame}
      header={
        <>
          {header}
          <SearchField label={t('directory.search')} onSearch={setQuery} />
        </>
      }
      pages={{ ...pages, data: pages.data?.filter((member) => member.id !== without) }}
      empty={<EmptyState icon={Users} text={t('directory.nobody')} />}
      renderItem={(member) => (
        <Card flush onPress={() => onChoose(member)} className="flex-row items-center gap-3 p-3">
          <Avatar name={member.displayName ?? ''} url={member.avatarUrl} size={48} />
          <View className="flex-1">
            <Text variant="label" userText>
              {member.displayName}
            </Text>
            {member.bio ? (
              <Text variant="small" tone="muted" userText numberOfLines={1}>
                {member.bio}
              </Text>
            ) : null}
          </View>
          {member.isStaff && <Badge tone="accent" label={t('directory.staff')} />}
        </Card>
      )}
    />
  );
}

export function MembersScreen() {
  const { t } = useI18n();
  return (
    <MemberList title={t('shell.community')} header={<CommunityTabs current="members" />} onChoose={openProfile} />
  );
}

export function NewMessageScreen() {
  const { t } = useI18n();
  const starting = useStartChat('replace');
  return (
    <MemberList
      title={t('chat.new')}
      back="/messages"
      without={useMe()?.id}
      onChoose={({ id }) => starting.mutate(id)}
    />
  );
}
