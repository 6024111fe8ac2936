import type { Contact } from '@/core/api';
import { useI18n } from '@/core/i18n';

const statuses: Contact['status'][] = ['new', 'in_touch', 'follow_up'];

export function useStatusOptions() {
  const { t } = useI18n();
  return statuses.map((value) => ({ value, label: t(`contact.status.${value}`) }));
}
