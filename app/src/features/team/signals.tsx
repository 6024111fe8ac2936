import Award from 'lucide-react-native/icons/award';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import type { Signal } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

const looks = {
  stuck: { icon: CircleQuestionMark, tone: 'danger' },
  overdue: { icon: ClockAlert, tone: 'danger' },
  new: { icon: Sparkles, tone: 'accent' },
  certificate: { icon: Award, tone: 'gold' },
  not_started: { icon: Hourglass, tone: 'muted' },
  away: { icon: Moon, tone: 'muted' },
} as const;

export function Signals({ signals }: { signals: Signal[] }) {
  const { t } = useI18n();
  // A newer server may know other reasons.
  return signals
    .filter(({ reason }) => reason in looks)
    .map(({ reason, subject = '' }) => (
      <View key={reason} className="flex-row items-center gap-1.5">
        <Icon {...looks[reason]} size={16} />
        <Text variant="small" tone={looks[reason].tone} className="shrink">
          {t(`signal.${reason}`, { subject: isolate(subject) })}
        </Text>
      </View>
    ));
}
