import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useI18n } from '@/core/i18n';
import { hasLockAtom, setLock } from '@/core/session/lock';
import { Card } from '@/ui/card';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { lockPrompt } from './prompt';

export function LockSetting() {
  const { t } = useI18n();
  const hasLock = useAtomValue(hasLockAtom);
  const [state, setState] = useState<'asking' | Awaited<ReturnType<typeof setLock>>>('done');
  if (Platform.OS === 'web') return null;

  function toggle() {
    if (state === 'asking') return;
    setState('asking');
    setLock(!hasLock, lockPrompt()).then(setState, () => setState('refused'));
  }

  return (
    <Card className="gap-3">
      <Text variant="heading">{t('phone.lock')}</Text>
      <Choice role="checkbox" label={t('phone.lock.choice')} checked={hasLock} onPress={toggle} />
      <Text variant="small" tone="muted">
        {t('phone.lock.effect')}
      </Text>
      {state === 'no_screen_lock' && <Notice tone="danger" text={t('phone.lock.noScreenLock')} />}
      {state === 'refused' && <Notice text={t('phone.lock.unchanged')} />}
    </Card>
  );
}
