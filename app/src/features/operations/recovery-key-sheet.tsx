import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';

import { call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { copyText } from '@/platform/clipboard';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function RecoveryKeySheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useI18n();
  return (
    <Sheet title={t('server.key')} isOpen={isOpen} onClose={onClose}>
      <Text tone="muted">{t('server.key.explained')}</Text>
      {isOpen && <Revealing />}
    </Sheet>
  );
}

/** The key lives in this state alone: it reaches no cache, and goes when the sheet closes. */
function Revealing() {
  const { t } = useI18n();
  const [key, setKey] = useState<string>();
  const [isCopied, setIsCopied] = useState(false);
  const form = useForm({
    initial: { password: '' },
    limits: limits.RecoveryKeyInput,
    submit: async (body) => setKey((await call('showRecoveryKey', { body })).key),
  });
  if (!key) {
    return (
      <>
        <Field label={t('account.password.own')} kind="password" {...form.field('password')} />
        <Submit form={form} label={t('server.key.show')} />
      </>
    );
  }
  return (
    <>
      <Text variant="label" center selectable userText className="rounded-md bg-accent-soft p-5 tracking-wide">
        {key}
      </Text>
      <Button
        kind="secondary"
        icon={Copy}
        label={t(isCopied ? 'server.key.copied' : 'server.key.copy')}
        onPress={() => void copyText(key).then(setIsCopied)}
      />
    </>
  );
}
