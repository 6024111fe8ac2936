import { router, useLocalSearchParams } from 'expo-router';

import { useI18n } from '@/core/i18n';
import { Screen } from '@/core/screens/screen';
import { Segmented } from '@/ui/segmented';

import { TextsEditor } from './texts-editor';
import { WordList } from './word-list';

export function SafetyScreen() {
  const { t } = useI18n();
  const part = useLocalSearchParams<{ part?: string }>().part === 'words' ? 'words' : 'texts';
  return (
    <Screen title={t('shell.safety')} back="/menu">
      <Segmented
        options={[
          { value: 'texts', label: t('texts.title') },
          { value: 'words', label: t('words.title') },
        ]}
        value={part}
        onChange={(chosen) => router.setParams({ part: chosen })}
      />
      {part === 'words' ? <WordList /> : <TextsEditor />}
    </Screen>
  );
}
