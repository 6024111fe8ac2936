import Calendar from 'lucide-react-native/icons/calendar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useI18n } from '@/core/i18n';
import { Badge } from '@/ui/badge';

import { addDays, useToday } from './today';

/** A due date. Once it has passed it is marked as overdue, unless the thing is settled. */
export function DueBadge({ date, isSettled }: { date: string; isSettled?: boolean }) {
  const { t, format } = useI18n();
  const today = useToday();
  const written = date.slice(0, 4) === today.slice(0, 4) ? format.shortDate(date) : format.date(date);
  if (isSettled) return <Badge icon={Calendar} label={written} />;
  if (date < today) return <Badge icon={CircleAlert} tone="danger" label={t('due.overdue', { date: written })} />;
  if (date === today) return <Badge icon={Calendar} tone="accent" label={t('due.today')} />;
  return <Badge icon={Calendar} label={date === addDays(today, 1) ? t('due.tomorrow') : written} />;
}
