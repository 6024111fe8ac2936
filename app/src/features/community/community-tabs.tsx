import { router } from 'expo-router';

import { useI18n } from '@/core/i18n';
import { Segmented } from '@/ui/segmented';

const addresses = { feed: '/community', leaderboard: '/community/leaderboard', members: '/community/members' };

type Section = keyof typeof addresses;

/** Switches between the three screens of the Community tab. */
export function CommunityTabs({ current }: { current: Section }) {
  const { t } = useI18n();
  const options = (Object.keys(addresses) as Section[]).map((value) => ({ value, label: t(`community.${value}`) }));
  return <Segmented options={options} value={current} onChange={(section) => router.navigate(addresses[section])} />;
}
