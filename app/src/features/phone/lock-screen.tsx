import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useAtomValue } from 'jotai';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { refreshScreen } from '@/core/queries';
import { Submit } from '@/core/screens/submit';
import { accountAtom, beginSession, signOut, unlock } from '@/core/session/session';
import { watchForeground } from '@/platform/presence';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';

import { GatePage } from './gate-page';
import { lockPrompt } from './prompt';

/** Asks by itself once, as soon as the app is in front: a system shows no prompt before that. */
function useUnlock() {
  const [isAsking, setIsAsking] = useState(true);
  const hasAsked = useRef(false);
  const ask = useCallback(() => {
    setIsAsking(true);
    void unlock(lockPrompt())
      // What the screens asked for as the lock fell was refused.
      .then((isOpen) => isOpen && void refreshScreen())
      .finally(() => setIsAsking(false));
  }, []);

  useEffect(() => {
    function askOnce(isInFront: boolean) {
      if (!isInFront || hasAsked.current) return;
      hasAsked.current = true;
      ask();
    }
    askOnce(AppState.currentState !== 'background' && AppState.currentState !== 'inactive');
    return watchForeground(askOnce);
  }, [ask]);

  return { isAsking, ask };
}

function PasswordForm() {
  const { t } = useI18n();
  // Before the first unlock, the password cannot stand in for the key.
  const losesDrafts = useAtomValue(accountAtom) === null;
  const form = useForm({
    initial: { email: '', password: '' },
    limits: limits.SignInInput,
    submit: async (body) => beginSession(await call('signIn', { body })),
  });

  async function leave() {
    const label = t('member.signOut');
    if (await confirm({ title: label, message: t('member.signOut.effect'), action: label })) await signOut();
  }

  return (
    <>
      {losesDrafts && <Notice tone="gold" text={t('phone.lock.passwordEffect')} />}
      <Field label={t('auth.email')} kind="email" {...form.field('email')} limit={undefined} />
      <Field label={t('auth.password')} kind="password" {...form.field('password')} />
      <Submit form={form} label={t('auth.signIn')} />
      <Button kind="ghost" label={t('member.signOut')} onPress={() => void leave()} />
    </>
  );
}

export function LockScreen() {
  const { t } = useI18n();
  const { isAsking, ask } = useUnlock();
  const [usesPassword, setUsesPassword] = useState(false);
  return (
    <GatePage icon={LockKeyhole} title={t('phone.locked')} text={t('phone.locked.how')}>
      <Button kind={usesPassword ? 'secondary' : 'primary'} label={t('phone.unlock')} busy={isAsking} onPress={ask} />
      {usesPassword ? (
        <PasswordForm />
      ) : (
        <Button kind="ghost" label={t('phone.usePassword')} disabled={isAsking} onPress={() => setUsesPassword(true)} />
      )}
    </GatePage>
  );
}
