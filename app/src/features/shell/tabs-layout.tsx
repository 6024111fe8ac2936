import { Link, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/core/i18n';
import { TabActionContext } from '@/core/screens/frame';
import { Count } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import {
  type Destination,
  isAt,
  menuDestination,
  notificationsDestination,
  staffDestinations,
  tabDestinations,
  useCounts,
} from './destinations';

function TabBar() {
  const { t } = useI18n();
  const path = usePathname();
  const countAt = useCounts();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" className="flex-row border-t border-line bg-surface" style={{ paddingBottom: bottom }}>
      {tabDestinations.map((tab) => {
        const isCurrent = isAt(path, tab);
        const tone = isCurrent ? 'accent' : 'muted';
        return (
          <Link key={tab.href} href={tab.href} asChild>
            <Pressable
              aria-current={isCurrent && 'page'}
              accessibilityState={{ selected: isCurrent }}
              className="shrink grow items-center gap-0.5 py-2 active:opacity-70"
            >
              <View
                className={cx(
                  'h-8 w-11 items-center justify-center rounded-full min-[360px]:w-14',
                  isCurrent && 'bg-accent-soft',
                )}
              >
                <Icon icon={tab.icon} size={22} tone={tone} />
              </View>
              <Text variant="caption" tone={tone} center maxFontSizeMultiplier={1.2}>
                {t(tab.label)}
              </Text>
              <View className="absolute start-1/2 top-1 ms-1.5">
                <Count value={countAt(tab)} />
              </View>
            </Pressable>
          </Link>
        );
      })}
    </View>
  );
}

function HeaderLink({ to: { href, label, icon }, count }: { to: Destination; count: number }) {
  const { t, format } = useI18n();
  return (
    <Link href={href} asChild>
      <Pressable
        aria-label={count > 0 ? `${t(label)} (${format.number(count)})` : t(label)}
        className="h-11 w-11 items-center justify-center rounded-full hover:bg-sunken active:bg-line"
      >
        <Icon icon={icon} size={24} />
        <View className="absolute end-0 top-0">
          <Count value={count} />
        </View>
      </Pressable>
    </Link>
  );
}

/** Home has room for the bell. On the other tabs the menu counts the notifications. */
function HeaderLinks() {
  const hasBell = usePathname() === '/';
  const countAt = useCounts();
  const unread = countAt(notificationsDestination);
  const queued = staffDestinations.reduce((sum, place) => sum + countAt(place), 0);
  return (
    <View className="-me-2 flex-row">
      {hasBell && <HeaderLink to={notificationsDestination} count={unread} />}
      <HeaderLink to={menuDestination} count={hasBell ? queued : queued + unread} />
    </View>
  );
}

export function TabsLayout() {
  const isWide = useIsWide();
  return (
    <TabActionContext value={isWide ? null : <HeaderLinks />}>
      <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={() => (isWide ? null : <TabBar />)}>
        {['index', 'courses', 'community', 'team', 'messages'].map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabActionContext>
  );
}
