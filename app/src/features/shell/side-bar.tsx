import { Link, usePathname } from 'expo-router';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Me } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useTeam } from '@/core/session/me';
import { Avatar } from '@/ui/avatar';
import { Count } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Logo } from '@/ui/logo';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import {
  type Destination,
  isAt,
  notificationsDestination,
  personalDestinations,
  staffDestinations,
  tabDestinations,
  toolDestinations,
  useCounts,
} from './destinations';

export function SideBar({ me }: { me: Me }) {
  const { t } = useI18n();
  const team = useTeam();
  const path = usePathname();
  const countAt = useCounts();
  const insets = useSafeAreaInsets();

  function linkTo(destination: Destination) {
    const isCurrent = isAt(path, destination);
    // Singular, or each click would leave one more screen mounted behind the others.
    return (
      <Link key={destination.href} href={destination.href} dangerouslySingular asChild>
        <Pressable
          aria-current={isCurrent && 'page'}
          accessibilityState={{ selected: isCurrent }}
          className={cx(
            'min-h-11 flex-row items-center gap-3 rounded-md px-3 py-1 active:opacity-70',
            isCurrent ? 'bg-accent-soft' : 'hover:bg-ground',
          )}
        >
          <Icon icon={destination.icon} tone={isCurrent ? 'accent' : 'muted'} />
          <Text variant="label" tone={isCurrent ? 'accent' : 'ink'} className="flex-1">
            {t(destination.label)}
          </Text>
          <Count value={countAt(destination)} />
        </Pressable>
      </Link>
    );
  }

  const section = (title: string, destinations: Destination[]) => (
    <>
      <Text variant="caption" tone="muted" className="px-3 pb-1 pt-4">
        {title}
      </Text>
      {destinations.map(linkTo)}
    </>
  );

  return (
    <View
      role="navigation"
      className="w-[264px] border-e border-line bg-surface"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="gap-0.5 p-3">
        <View className="flex-row items-center gap-3 px-3 pb-4 pt-7">
          {team?.logoUrl ? <Logo url={team.logoUrl} /> : null}
          <Text role="none" variant="title" tone="accent" userText className="flex-1">
            {team?.name}
          </Text>
        </View>
        {[...tabDestinations, notificationsDestination].map(linkTo)}
        {me.role === 'staff' && section(t('shell.staff'), staffDestinations)}
        {section(t('shell.tools'), [...toolDestinations, ...personalDestinations])}
      </ScrollView>
      <Link href="/profile" dangerouslySingular asChild>
        <Pressable className="flex-row items-center gap-3 border-t border-line px-5 py-3 hover:bg-ground active:bg-sunken">
          <Avatar name={me.displayName} url={me.avatarUrl} />
          <View className="flex-1">
            <Text variant="label" userText numberOfLines={1}>
              {me.displayName}
            </Text>
            <Text variant="small" tone="muted">
              {t('shell.profile')}
            </Text>
          </View>
        </Pressable>
      </Link>
    </View>
  );
}
