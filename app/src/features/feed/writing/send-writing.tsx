import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useIsOnline } from '@/core/queries';
import { Submit } from '@/core/screens/submit';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import type { Writing } from './use-writing';

/** The send button, or the choice that the word list's warning leaves. */
export function SendWriting({ writing, label }: { writing: Writing; label: string }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  if (!writing.isWarned) return <Submit form={writing} label={label} />;

  function edit() {
    writing.setText(writing.values.text); // touching the text clears the warning
    writing.input.current?.focus();
  }

  return (
    <View className="gap-2">
      <Notice tone="danger" text={`${t('error.watched_words')} ${t('feed.watchedEffect')}`} />
      <View className="flex-row flex-wrap gap-2">
        <Button label={t('feed.reword')} onPress={edit} className="grow" />
        <Button
          kind="secondary"
          label={t('feed.sendAnyway')}
          disabled={!isOnline || writing.isWaiting}
          onPress={writing.sendAnyway}
          className="grow"
        />
      </View>
    </View>
  );
}
