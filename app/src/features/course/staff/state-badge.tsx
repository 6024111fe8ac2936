import type { StaffCourse } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Badge } from '@/ui/badge';

export type State = StaffCourse['state'];

export function StateBadge({ state }: { state: State }) {
  const { t } = useI18n();
  return <Badge label={t(`editor.state.${state}`)} tone={state === 'published' ? 'accent' : 'neutral'} />;
}
