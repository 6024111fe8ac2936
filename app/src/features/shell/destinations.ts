import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import MenuLines from 'lucide-react-native/icons/menu';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';

import type { Badges } from '@/core/api';
import { queryFor } from '@/core/queries';
import type { MessageKey } from '@/locales';
import type { IconType } from '@/ui/icon';

export interface Destination {
  href: string;
  label: MessageKey;
  icon: IconType;
  /** The badges that add up to its count. */
  counts?: (keyof Badges)[];
  /** Another path whose screens belong to it. */
  alsoUnder?: string;
}

export const mainDestinations: Destination[] = [
  { href: '/', label: 'shell.home', icon: House },
  { href: '/courses', label: 'shell.courses', icon: BookOpen, alsoUnder: '/lessons' },
];

export const tabDestinations: Destination[] = [
  ...mainDestinations,
  { href: '/menu', label: 'shell.menu', icon: MenuLines, counts: ['notifications', 'approvals', 'submissions'] },
];

export const personalDestinations: Destination[] = [
  { href: '/notifications', label: 'shell.notifications', icon: Bell, counts: ['notifications'] },
  { href: '/settings', label: 'shell.settings', icon: Settings },
  { href: '/rules', label: 'shell.rules', icon: ScrollText },
];

export const staffDestinations: Destination[] = [
  { href: '/staff/approvals', label: 'shell.approvals', icon: UserCheck, counts: ['approvals'] },
  { href: '/staff/grading', label: 'shell.grading', icon: ClipboardCheck, counts: ['submissions'] },
  { href: '/staff/courses', label: 'shell.manageCourses', icon: SquarePen, alsoUnder: '/staff/lessons' },
  { href: '/staff/levels', label: 'shell.levels', icon: Trophy },
];

export const isAt = (path: string, { href, alsoUnder = href }: Destination) =>
  [href, alsoUnder].some((root) => path === root || path.startsWith(`${root}/`));

const pollMs = 30_000;

/** Tells how many things are waiting at a destination. */
export function useCounts() {
  const { data } = useQuery({ ...queryFor('getBadges', {}), refetchInterval: pollMs });
  return ({ counts = [] }: Destination) => counts.reduce((sum, name) => sum + (data?.[name] ?? 0), 0);
}
