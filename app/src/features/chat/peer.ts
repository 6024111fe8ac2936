import type { Person } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useNameOf } from '@/features/community';

export function usePeerName() {
  const { t } = useI18n();
  const nameOf = useNameOf();
  return (peer: Person | undefined) => (peer ? nameOf(peer) : t('chat.deletedMember'));
}
