import AtSign from 'lucide-react-native/icons/at-sign';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import Shield from 'lucide-react-native/icons/shield';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { Notification } from '@/core/api';
import type { IconType } from '@/ui/icon';

interface Kind {
  icon: IconType;
  target: (id: string) => string;
}

const known: Record<Notification['type'], Kind> = {
  approval: { icon: UserCheck, target: () => '/courses' },
  grade: { icon: ClipboardCheck, target: (id) => `/lessons/${id}/assignment` },
  certificate: { icon: Award, target: (id) => `/courses/${id}` },
  announcement: { icon: Megaphone, target: (id) => `/posts/${id}` },
  warning: { icon: Shield, target: (id) => `/decisions/${id}` },
  event: { icon: Calendar, target: (id) => `/events/${id}` },
  signup: { icon: UserPlus, target: () => '/staff/approvals' },
  submission: { icon: ClipboardCheck, target: () => '/staff/grading' },
  report: { icon: Flag, target: (id) => `/staff/reports?id=${id}` },
  reply: { icon: Reply, target: (id) => `/posts/${id}` },
  mention: { icon: AtSign, target: (id) => `/posts/${id}` },
  message: { icon: MessageCircle, target: (id) => `/messages/${id}` },
  task: { icon: ListChecks, target: () => '/tasks' },
  recommendation: { icon: BookOpen, target: (id) => `/courses/${id}` },
  recruit: { icon: UserPlus, target: (id) => `/team/${id}` },
};

/** Partial, because a newer server may send other types. */
export const kinds: Partial<typeof known> = known;

/** The screen that a notification opens, from the list or from a push. */
export const targetOf = ({ type, targetId }: { type?: unknown; targetId?: unknown }) =>
  typeof targetId === 'string' && Object.hasOwn(known, String(type))
    ? known[type as Notification['type']].target(encodeURIComponent(targetId))
    : undefined;
