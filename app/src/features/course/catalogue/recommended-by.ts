import type { Person } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useNameOf } from '@/features/community';

export function useRecommendedBy() {
  const { t } = useI18n();
  const nameOf = useNameOf();
  return (leader: Person) => t('team.recommendedBy', { name: isolate(nameOf(leader)) });
}
