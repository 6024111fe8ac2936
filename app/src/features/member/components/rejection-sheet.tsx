import { type Applicant, call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

export function RejectionSheet({ applicant, onClose }: { applicant: Applicant; onClose: () => void }) {
  const { t } = useI18n();
  const form = useForm({
    initial: { reason: '' },
    limits: limits.RejectionInput,
    draft: `rejection/${applicant.id}`,
    async submit(body) {
      await call('rejectMember', { id: applicant.id, body });
      onClose();
    },
  });
  return (
    <Sheet title={applicant.displayName} isOpen onClose={onClose}>
      <Field label={t('approvals.reason')} hint={t('approvals.reason.hint')} multiline {...form.field('reason')} />
      <Submit form={form} label={t('approvals.reject')} />
    </Sheet>
  );
}
