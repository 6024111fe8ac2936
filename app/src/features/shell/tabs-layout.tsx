import { Link, usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import MenuLines from 'lucide-react-native/icons/menu';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/core/i18n';
import { TabActionContext } from '@/core/screens/frame';
import { Count } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { isAt, notificationsDestination, staffDestinations, tabDestinations, useCounts } from './destinations';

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
              className="min-w-14 grow items-center gap-0.5 py-2 active:opacity-70"
            >
              <View className={cx('h-8 w-14 items-center justify-center rounded-full', isCurrent && 'bg-accent-soft')}>
                <Icon icon={tab.icon} size={22} tone={tone} />
              </View>
              <Text variant="caption" tone={tone} center>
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

function MenuLink() {
  const { t } = useI18n();
  const countAt = useCounts();
  const waiting = [notificationsDestination, ...staffDestinations].reduce((sum, place) => sum + countAt(place), 0);
  return (
    <Link href="/menu" asChild>
      <Pressable
        aria-label={t('shell.menu')}
        className="-me-2 h-11 w-11 items-center justify-center rounded-full active:bg-line"
      >
        <Icon icon={MenuLines} size={24} />
        <View className="absolute end-0 top-0">
          <Count value={waiting} />
        </View>
      </Pressable>
    </Link>
  );
}

export function TabsLayout() {
  const isWide = useIsWide();
  return (
    <TabActionContext value={isWide ? null : <MenuLink />}>
      <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={() => (isWide ? null : <TabBar />)}>
        {['index', 'courses', 'community', 'team', 'messages'].map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabActionContext>
  );
}
