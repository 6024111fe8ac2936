import { call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { goBack } from '@/core/screens/frame';
import { Submit } from '@/core/screens/submit';
import { NewPasswordField } from '@/features/auth';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { AccountScreen } from './components/account-screen';

export function PasswordScreen() {
  const { t } = useI18n();
  const form = useForm({
    initial: { currentPassword: '', password: '' },
    limits: limits.PasswordChange,
    async submit(body) {
      await call('changePassword', { body });
      showToast(t('account.password.done'));
      goBack('/settings');
    },
  });
  return (
    <AccountScreen title={t('account.password')}>
      {() => (
        <>
          <Text tone="muted">{t('account.password.effect')}</Text>
          <Field label={t('account.password.current')} kind="password" {...form.field('currentPassword')} />
          <NewPasswordField label={t('account.password.new')} {...form.field('password')} />
          <Submit form={form} label={t('common.save')} />
        </>
      )}
    </AccountScreen>
  );
}
