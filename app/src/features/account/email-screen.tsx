import { useState } from 'react';

import { call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { goBack } from '@/core/screens/frame';
import { Submit } from '@/core/screens/submit';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { AccountScreen } from './components/account-screen';

export function EmailScreen() {
  const { t } = useI18n();
  const [asked, setAsked] = useState({ email: '', needsCode: false });

  function finish() {
    showToast(t('account.email.done'));
    goBack('/settings');
  }
  const request = useForm({
    initial: { email: asked.email, password: '' },
    limits: limits.EmailChange,
    async submit(body) {
      const { needsCode } = await call('changeEmail', { body });
      if (needsCode) setAsked({ email: body.email, needsCode });
      else finish();
    },
  });
  const confirmation = useForm({
    initial: { code: '' },
    limits: limits.EmailConfirmation,
    submit: (body) => call('confirmEmail', { body }).then(finish),
  });

  return (
    <AccountScreen title={t('account.email')}>
      {(me) =>
        asked.needsCode ? (
          <>
            <Notice text={t('account.email.sent', { email: isolate(asked.email) })} />
            <Field label={t('account.code')} kind="code" autoComplete="one-time-code" {...confirmation.field('code')} />
            <Submit
              // Someone may have taken the address since the code was sent.
              form={{ ...confirmation, error: confirmation.errorOf('email') ?? confirmation.error }}
              label={t('account.email.confirm')}
            />
            <Button
              kind="ghost"
              label={t('account.code.again')}
              onPress={() => setAsked({ ...asked, needsCode: false })}
            />
          </>
        ) : (
          <>
            <Text tone="muted">{t('account.email.current', { email: isolate(me.email) })}</Text>
            <Field label={t('account.email.new')} kind="email" {...request.field('email')} limit={undefined} />
            <Field label={t('account.password.own')} kind="password" {...request.field('password')} />
            <Submit form={request} label={t('common.continue')} />
          </>
        )
      }
    </AccountScreen>
  );
}
