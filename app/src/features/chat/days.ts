import { DateTime } from 'luxon';

import { useI18n } from '@/core/i18n';

export const isSameDay = (a: string, b: string) => DateTime.fromISO(a).hasSame(DateTime.fromISO(b), 'day');

/** Words for when a message was sent: over a day's messages, and in the list of conversations. */
export function useDayNames() {
  const { t, format } = useI18n();

  function name(iso: string, today: string, thisYear: (iso: string) => string) {
    const [then, now] = [DateTime.fromISO(iso), DateTime.now()];
    if (then.hasSame(now, 'day')) return today;
    if (then.hasSame(now.minus({ days: 1 }), 'day')) return t('chat.yesterday');
    return then.hasSame(now, 'year') ? thisYear(iso) : format.date(iso);
  }

  return {
    heading: (iso: string) => name(iso, t('chat.today'), format.day),
    brief: (iso: string) => name(iso, format.time(iso), format.shortDate),
  };
}
