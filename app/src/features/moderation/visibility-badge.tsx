import EyeOff from 'lucide-react-native/icons/eye-off';

import type { Me } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { Badge } from '@/ui/badge';

/** Tells an author that the others don't see their item. */
export function VisibilityBadge({ visibility }: { visibility: Me['visibility'] }) {
  const { t } = useI18n();
  if (visibility === 'shown') return null;
  return <Badge tone="danger" icon={EyeOff} label={t(visibility === 'review' ? 'safety.review' : 'safety.hidden')} />;
}
