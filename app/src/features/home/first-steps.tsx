import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { Dashboard, Home } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { useTeam } from '@/core/session/me';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const isPeopled = ({ members, invitations, approvals }: Dashboard) => members + invitations + approvals.waiting > 1;

/** What a new owner has left to do. It goes once the team has a course and people. */
export function FirstSteps({ home }: { home: Home }) {
  const { t } = useI18n();
  const team = useTeam();
  // It counts the whole team, which is too much work for every visit to Home.
  const size = useRead('getDashboard', {}, { until: isPeopled }).data;
  const hasCourse = Boolean(home.currentCourse) || home.certificates.length > 0;
  const hasPeople = !size || isPeopled(size);
  if (hasCourse && hasPeople) return null;

  const steps = [
    { isDone: hasCourse, icon: BookOpen, title: t('home.steps.course'), href: '/staff/courses' },
    { isDone: team?.logoUrl, icon: ImagePlus, title: t('home.steps.logo'), href: '/staff/team' },
    { isDone: home.nextEvent, icon: Calendar, title: t('home.steps.event'), href: '/staff/events/new' },
    { isDone: hasPeople, icon: UserPlus, title: t('home.steps.invite'), href: '/team' },
    { isDone: hasPeople, icon: Upload, title: t('home.steps.import'), href: '/staff/import' },
  ] as const;
  return (
    <Card flush className="pb-1.5">
      <Text variant="title" className="px-4 pb-2 pt-4">
        {t('home.steps')}
      </Text>
      {steps.map(
        ({ isDone, href, ...step }) =>
          !isDone && <ListRow key={href} {...step} onPress={() => router.navigate(href)} />,
      )}
    </Card>
  );
}
