import { View } from 'react-native';

import { call, type DecisionInput, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { useSendId } from '@/core/send-id';
import { Choice } from '@/ui/choice';
import { Field } from '@/ui/field';
import { showToast } from '@/ui/toast';

import type { Target } from './target';

type Action = DecisionInput['action'];

interface DecisionFormProps {
  target: Target;
  /** The open case that this answers, if any. */
  caseId?: string;
  isDeleted?: boolean;
  onDecided: (isHidden: boolean) => void;
}

export function DecisionForm({ target, caseId, isDeleted = false, onDecided }: DecisionFormProps) {
  const { t } = useI18n();
  const sendOnce = useSendId();
  const offered: Partial<Record<Action, boolean>> = {
    dismiss: Boolean(caseId),
    hide: !isDeleted,
    warn: true,
    suspend: !target.author.isStaff,
    hide_all: true,
  };
  const mayAlsoHide = (action?: Action) => !isDeleted && (action === 'warn' || action === 'suspend');

  const form = useForm<{ action?: Action; reason: string; alsoHide: boolean }>({
    initial: { reason: '', alsoHide: Boolean(caseId) || target.kind !== 'profile' },
    limits: limits.DecisionInput,
    draft: `decision/${target.id}`,
    async submit({ action = 'dismiss', reason, alsoHide }) {
      const body = {
        action,
        reason: action === 'dismiss' ? '' : reason,
        alsoHide: alsoHide && mayAlsoHide(action),
        caseId,
        targetType: target.kind,
        targetId: target.id,
      };
      await sendOnce(body, (id) => call('decide', { body: { id, ...body } }));
      showToast(t('reports.decided'));
      onDecided(body.alsoHide || action.startsWith('hide') || (action === 'suspend' && target.kind === 'profile'));
    },
  });
  const { action, alsoHide } = form.values;

  return (
    <>
      <View role="radiogroup" aria-label={t('reports.action')} className="gap-2">
        {(Object.keys(offered) as Action[])
          .filter((choice) => offered[choice])
          .map((choice) => (
            <Choice
              key={choice}
              label={t(`action.${choice}`)}
              checked={action === choice}
              onPress={() => form.set('action', choice)}
            />
          ))}
      </View>
      {action && action !== 'dismiss' && (
        <Field
          label={t('reports.reason')}
          hint={t('reports.reason.hint')}
          multiline
          rows={2}
          {...form.field('reason')}
        />
      )}
      {mayAlsoHide(action) && (
        <Choice
          role="checkbox"
          label={t('reports.alsoHide')}
          checked={alsoHide}
          onPress={() => form.set('alsoHide', !alsoHide)}
        />
      )}
      <Submit form={form} label={t('reports.apply')} disabled={!action} />
    </>
  );
}
