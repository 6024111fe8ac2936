import type { Person } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useNameOf } from '@/features/community';
import { Text } from '@/ui/text';

export interface AudienceSheetProps {
  people: Person[];
  onClose: () => void;
  onSent: () => void;
}

export function Audience({ people: [first, ...others] }: { people: Person[] }) {
  const { t } = useI18n();
  const nameOf = useNameOf();
  return first && <Text tone="muted">{t('team.for', { name: isolate(nameOf(first)), others: others.length })}</Text>;
}
