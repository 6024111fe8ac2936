import { useQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Contact from 'lucide-react-native/icons/contact';
import Flag from 'lucide-react-native/icons/flag';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MenuLines from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Network from 'lucide-react-native/icons/network';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import Shield from 'lucide-react-native/icons/shield';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';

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
  /** Other paths whose screens belong to it. */
  alsoUnder?: string[];
}

export const tabDestinations: Destination[] = [
  { href: '/', label: 'shell.home', icon: House },
  { href: '/courses', label: 'shell.courses', icon: BookOpen, alsoUnder: ['/lessons', '/certificates'] },
  { href: '/community', label: 'shell.community', icon: Users, alsoUnder: ['/posts', '/members', '/points'] },
  { href: '/team', label: 'shell.team', icon: Network },
  { href: '/messages', label: 'shell.messages', icon: MessageCircle, counts: ['messages'] },
];

export const toolDestinations: Destination[] = [
  { href: '/calendar', label: 'shell.calendar', icon: Calendar, alsoUnder: ['/events', '/staff/events'] },
  { href: '/tasks', label: 'shell.tasks', icon: ListChecks },
  { href: '/goals', label: 'shell.goals', icon: Target },
  { href: '/contacts', label: 'shell.contacts', icon: Contact },
  { href: '/board', label: 'shell.board', icon: FolderOpen, alsoUnder: ['/staff/board'] },
];

export const menuDestination: Destination = { href: '/menu', label: 'shell.menu', icon: MenuLines };

export const notificationsDestination: Destination = {
  href: '/notifications',
  label: 'shell.notifications',
  icon: Bell,
  counts: ['notifications'],
};

export const personalDestinations: Destination[] = [
  {
    href: '/settings',
    label: 'shell.settings',
    icon: Settings,
    alsoUnder: ['/staff/team', '/account', '/delete-account', '/blocked', '/upline'],
  },
  { href: '/rules', label: 'member.rules', icon: Scale },
];

export const staffDestinations: Destination[] = [
  { href: '/staff/dashboard', label: 'dashboard.title', icon: ChartLine },
  { href: '/staff/approvals', label: 'shell.approvals', icon: UserCheck, counts: ['approvals'] },
  { href: '/staff/grading', label: 'shell.grading', icon: ClipboardCheck, counts: ['submissions'] },
  { href: '/staff/reports', label: 'shell.reports', icon: Flag, counts: ['reports'], alsoUnder: ['/staff/decisions'] },
  { href: '/staff/members', label: 'roster.title', icon: UserCog, alsoUnder: ['/staff/invitations', '/staff/import'] },
  { href: '/staff/courses', label: 'shell.manageCourses', icon: SquarePen, alsoUnder: ['/staff/lessons'] },
  { href: '/staff/levels', label: 'shell.levels', icon: Trophy },
  { href: '/staff/safety', label: 'shell.safety', icon: Shield },
  { href: '/staff/audit', label: 'audit.title', icon: History },
];

export const isAt = (path: string, { href, alsoUnder = [] }: Destination) =>
  [href, ...alsoUnder].some((root) => path === root || path.startsWith(`${root}/`));

/** Tells how many things are waiting at a destination. */
export function useCounts() {
  const { data } = useQuery(queryFor('getBadges', {}));
  return ({ counts = [] }: Destination) => counts.reduce((sum, name) => sum + (data?.[name] ?? 0), 0);
}
