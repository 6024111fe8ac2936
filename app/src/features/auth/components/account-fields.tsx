import type { ComponentProps } from 'react';

import { limits } from '@/core/api';
import type { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { Field } from '@/ui/field';

export const emptyAccount = { displayName: '', email: '', password: '' };

export function NewPasswordField(props: ComponentProps<typeof Field>) {
  const { t } = useI18n();
  const hint = t('auth.password.hint', { count: limits.SignUpInput.password.min });
  return <Field kind="new-password" hint={hint} {...props} />;
}

export function AccountFields({ field }: Pick<ReturnType<typeof useForm<typeof emptyAccount>>, 'field'>) {
  const { t } = useI18n();
  return (
    <>
      <Field label={t('auth.name')} autoComplete="name" {...field('displayName')} />
      <Field label={t('auth.email')} kind="email" {...field('email')} limit={undefined} />
      <NewPasswordField label={t('auth.password')} {...field('password')} />
    </>
  );
}
