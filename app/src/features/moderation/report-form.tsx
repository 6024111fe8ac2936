import { View } from 'react-native';

import { call, limits, type ReportInput } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { Choice } from '@/ui/choice';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import type { Target } from './target';

const reasons = ['income_claim', 'health_claim', 'spam', 'harassment', 'inappropriate', 'other'] as const;

export function ReportForm({ target, onSent }: { target: Target; onSent: () => void }) {
  const { t } = useI18n();
  const form = useForm<{ reason?: ReportInput['reason']; details: string }>({
    initial: { details: '' },
    limits: limits.ReportInput,
    draft: `report/${target.id}`,
    async submit({ reason = 'other', details }) {
      await call('report', { body: { targetType: target.kind, targetId: target.id, reason, details } });
      showToast(t('safety.reported'));
      onSent();
    },
  });
  return (
    <>
      <Text variant="small" tone="muted">
        {t('safety.report.effect')}
      </Text>
      <View role="radiogroup" aria-label={t('safety.report.reason')} className="gap-2">
        {reasons.map((reason) => (
          <Choice
            key={reason}
            label={t(`reason.${reason}`)}
            checked={form.values.reason === reason}
            onPress={() => form.set('reason', reason)}
          />
        ))}
      </View>
      <Field label={t('safety.report.details')} multiline rows={2} {...form.field('details')} />
      <Submit form={form} label={t('safety.report.send')} disabled={!form.values.reason} />
    </>
  );
}
