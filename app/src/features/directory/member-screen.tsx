import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCog from 'lucide-react-native/icons/user-cog';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useIsOnline, useRead } from '@/core/queries';
import { goBack } from '@/core/screens/frame';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { useMe } from '@/core/session/me';
import { useStartChat } from '@/features/chat';
import { useSafetyActions } from '@/features/moderation';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { LinkedText } from '@/ui/linked-text';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';

const directory = '/community/members';

export function MemberScreen() {
  const { t, format } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead('getMember', { id });
  const me = useMe();
  const isMe = me?.id === id;
  const isOnline = useIsOnline();
  const safetyActions = useSafetyActions();
  const starting = useStartChat();
  const items = query.data
    ? safetyActions({ kind: 'profile', id, author: query.data, onGone: () => goBack(directory) })
    : [];
  if (query.data && me?.role === 'staff')
    items.push({ label: t('roster.manage'), icon: UserCog, onPress: () => router.push(`/staff/members?id=${id}`) });

  return (
    <Screen
      title={t('directory.profile')}
      back={directory}
      actions={items.length > 0 && <Menu label={t('directory.options')} items={items} />}
    >
      <Loaded query={query}>
        {({ displayName = '', avatarUrl, isStaff, level, points, bio, joinedAt }) => (
          <Card flush>
            <View className="h-24 bg-accent" />
            <View className="-mt-14 items-center gap-3 px-5 pb-6">
              <View className="rounded-full border-4 border-surface">
                <Avatar name={displayName} url={avatarUrl} size={104} />
              </View>
              <Text variant="title" userText center>
                {displayName}
              </Text>
              <View className="flex-row flex-wrap justify-center gap-2">
                <Badge tone="gold" icon={Trophy} label={level.name} />
                <Badge label={t('directory.points', { count: points })} />
                {isStaff && <Badge tone="accent" label={t('directory.staff')} />}
              </View>
              {bio ? <LinkedText text={bio} center /> : null}
              <Text variant="small" tone="muted" center>
                {t('directory.since', { month: format.month(joinedAt) })}
              </Text>
              {isMe ? (
                <Button
                  kind="secondary"
                  icon={Pencil}
                  label={t('common.edit')}
                  onPress={() => router.push('/profile')}
                />
              ) : (
                <Button
                  icon={MessageCircle}
                  label={t('directory.message')}
                  busy={starting.isPending}
                  disabled={!isOnline}
                  onPress={() => starting.mutate(id)}
                />
              )}
            </View>
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
