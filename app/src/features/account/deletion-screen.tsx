import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';

import { call, limits, type Me } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { signOut } from '@/core/session/session';
import { SignInForm } from '@/features/auth';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { AccountScreen } from './components/account-screen';
import { ExportRow } from './components/export-row';
import { isSameWord } from './same-word';

const erased = ['profile', 'words', 'learning', 'tools'] as const;
const kept = ['recruits', 'others', 'staff'] as const;

/** Also the public page that app stores link to, so it signs people in on the spot. */
export function DeletionScreen() {
  const { t } = useI18n();
  return (
    <AccountScreen
      title={t('deletion.title')}
      signedOut={
        <>
          <Text tone="muted">{t('deletion.signIn')}</Text>
          <SignInForm />
          <Effects isStaff={false} />
        </>
      }
    >
      {(me) => <Steps key={me.id} me={me} />}
    </AccountScreen>
  );
}

function Steps({ me }: { me: Me }) {
  const { t } = useI18n();
  const [step, setStep] = useState(1);
  const handOver = { label: t('handOver.title'), onPress: () => router.push('/staff/members?handOver=1') };
  return (
    <>
      <Text role="status" variant="label" tone="muted">
        {t('deletion.step', { step })}
      </Text>
      {step === 1 ? (
        <>
          {me.isOwner && <Notice text={t('error.hand_over_first')} action={handOver} />}
          <Effects isStaff={me.role === 'staff'} />
          <Card flush>
            <ExportRow />
          </Card>
          <Button label={t('common.continue')} disabled={me.isOwner} onPress={() => setStep(2)} />
        </>
      ) : (
        <>
          <Confirmation email={me.email} />
          <Button kind="ghost" label={t('common.cancel')} onPress={() => setStep(1)} />
        </>
      )}
    </>
  );
}

function Effects({ isStaff }: { isStaff: boolean }) {
  const { t } = useI18n();
  return (
    <Card className="gap-2.5">
      <Text variant="heading">{t('deletion.erased')}</Text>
      {erased.map((part) => (
        <Effect key={part} text={t(`deletion.erased.${part}`)} />
      ))}
      <Text variant="heading" className="mt-2">
        {t('deletion.kept')}
      </Text>
      {kept
        .filter((part) => isStaff || part !== 'staff')
        .map((part) => (
          <Effect key={part} isKept text={t(`deletion.kept.${part}`)} />
        ))}
    </Card>
  );
}

function Effect({ text, isKept }: { text: string; isKept?: boolean }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon icon={isKept ? Check : X} size={18} tone={isKept ? 'accent' : 'danger'} />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function Confirmation({ email }: { email: string }) {
  const { t } = useI18n();
  const [typed, setTyped] = useState('');
  const word = t('deletion.word');
  const isConfirmed = isSameWord(typed, word);
  const form = useForm({
    initial: { password: '' },
    limits: limits.DeletionInput,
    async submit(body) {
      await call('deleteAccount', { body });
      await signOut();
      router.replace('/welcome');
      showToast(t('deletion.done'));
    },
  });
  return (
    <>
      <Notice tone="danger" text={t('deletion.final', { email: isolate(email) })} />
      <Field label={t('deletion.type', { word })} kind="code" value={typed} onChangeText={setTyped} />
      <Field
        label={t('account.password.own')}
        kind="password"
        {...form.field('password')}
        onSubmit={isConfirmed ? form.send : undefined}
      />
      <Submit form={form} kind="danger" label={t('deletion.submit')} disabled={!isConfirmed} />
    </>
  );
}
