import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { call } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { useIsOnline, useRead, useWrite } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Submit } from '@/core/screens/submit';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

const add = (phrases: string[]) => call('addWords', { body: { phrases } });

export function WordList() {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const query = useRead('listWords', {});
  const form = useForm({
    initial: { phrases: '' },
    draft: 'words',
    submit: ({ phrases }) => add(phrases.split(/[\n,;،؛]/).filter((phrase) => phrase.trim())),
  });
  const restoring = useWrite((phrase: string) => add([phrase]));
  const removal = useWrite(
    ({ id }: { id: string; phrase: string }) => call('deleteWord', { id }),
    (_, { phrase }) =>
      showToast(t('words.removed', { phrase: isolate(phrase) }), 'accent', {
        label: t('common.undo'),
        onPress: () => restoring.mutate(phrase),
      }),
  );

  return (
    <>
      <Card className="gap-3">
        <Text tone="muted">{t('words.explained')}</Text>
        <Field label={t('words.new')} hint={t('words.new.hint')} multiline rows={2} {...form.field('phrases')} />
        <Submit form={form} label={t('words.add')} disabled={!form.values.phrases.trim()} />
      </Card>
      <Loaded query={query}>
        {({ items }) => (
          <View role="list" className="flex-row flex-wrap gap-2">
            {items.map((word) => (
              <View
                key={word.id}
                role="listitem"
                className="max-w-full flex-row items-center rounded-full border border-line bg-surface ps-4"
              >
                <Text variant="label" userText className="shrink">
                  {word.phrase}
                </Text>
                <IconButton
                  icon={X}
                  label={t('words.remove', { phrase: word.phrase })}
                  disabled={!isOnline}
                  onPress={() => removal.mutate(word)}
                />
              </View>
            ))}
          </View>
        )}
      </Loaded>
    </>
  );
}
