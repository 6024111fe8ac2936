import { type Account, call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { goBack } from '@/core/screens/frame';
import { Submit } from '@/core/screens/submit';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { AccountPicker } from './account-picker';

export function HandOverScreen() {
  const { t } = useI18n();
  return (
    <AccountPicker
      title={t('handOver.title')}
      explanation={t('handOver.explained')}
      canPick={({ status }) => status === 'approved'}
    >
      {(account) => <HandOver heir={account} />}
    </AccountPicker>
  );
}

function HandOver({ heir }: { heir: Account }) {
  const { t } = useI18n();
  const name = isolate(heir.displayName);
  const form = useForm({
    initial: { password: '' },
    limits: limits.HandOverInput,
    async submit({ password }) {
      await call('handOver', { body: { memberId: heir.id, password } });
      goBack('/settings');
      showToast(t('handOver.done', { name }));
    },
  });
  return (
    <>
      <Text>{t('handOver.effect', { name })}</Text>
      <Field label={t('account.password.own')} kind="password" {...form.field('password')} />
      <Submit form={form} kind="danger" label={t('handOver.title')} />
    </>
  );
}
