import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import type { Person } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Avatar } from '@/ui/avatar';

/** Names a person, or says that their profile is hidden from the reader. */
export function useNameOf() {
  const { t } = useI18n();
  return (person: Person) => person.displayName ?? t('community.hiddenMember');
}

export const openProfile = (person: Person) => router.push(`/members/${person.id}`);

/** An avatar that leads to its profile, where the reader may see that. */
export function PersonAvatar({ person, size = 44 }: { person: Person; size?: number }) {
  const avatar = <Avatar name={person.displayName ?? ''} url={person.avatarUrl} size={size} />;
  if (!person.displayName) return avatar;
  return (
    <Pressable
      role="link"
      onPress={() => openProfile(person)}
      hitSlop={Math.max(0, (44 - size) / 2)}
      className="rounded-full active:opacity-70"
    >
      <View role="img" aria-label={person.displayName}>
        {avatar}
      </View>
    </Pressable>
  );
}
