import Award from 'lucide-react-native/icons/award';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { setRead, useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { Submit } from '@/core/screens/submit';
import { newId } from '@/platform/ids';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { type LevelRow, levelsOf, rowsOf } from './level-rows';

export function LevelsScreen() {
  const { t } = useI18n();
  const query = useRead('listLevels', {});
  const form = useForm({
    initial: { items: rowsOf(query.data?.items ?? []), revision: query.data?.revision },
    draft: 'levels',
    submit: async ({ items, revision }) => {
      setRead('listLevels', {}, await call('saveLevels', { body: { items: levelsOf(items), revision } }));
      showToast(t('common.saved'));
    },
  });
  const { items } = form.values;
  const setItems = (next: LevelRow[]) => form.set('items', next);

  function renderLevel(row: LevelRow, index: number) {
    const change = (part: Partial<LevelRow>) => setItems(items.map((old) => (old === row ? { ...row, ...part } : old)));
    const label = t('levels.level', { number: index + 1 });
    // Everyone needs a level, so the first stays, at zero.
    const isFirst = index === 0;
    return (
      <Card key={row.id}>
        <View role="group" aria-label={label} className="gap-1">
          <View className="min-h-11 flex-row items-center justify-between">
            <View>
              <Badge tone="gold" icon={Award} label={label} />
            </View>
            {isFirst ? (
              <Text variant="small" tone="muted">
                {t('levels.first')}
              </Text>
            ) : (
              <IconButton
                icon={Trash}
                label={t('levels.remove')}
                onPress={() => setItems(items.filter((old) => old !== row))}
              />
            )}
          </View>
          <View className="flex-row gap-3">
            <View className="flex-[3]">
              <Field
                label={t('levels.name')}
                value={row.name}
                limit={limits.Level.name.max}
                error={form.errorOf(`items.${index}.name`, limits.Level.name)}
                onChangeText={(name) => change({ name })}
              />
            </View>
            {!isFirst && (
              <View className="flex-[2]">
                <Field
                  label={t('levels.minPoints')}
                  kind="number"
                  value={row.minPoints}
                  error={
                    form.errorOf(`items.${index}.minPoints`) &&
                    t('levels.minPoints.invalid', { max: limits.Level.minPoints.max })
                  }
                  onChangeText={(minPoints) => change({ minPoints })}
                />
              </View>
            )}
          </View>
        </View>
      </Card>
    );
  }

  return (
    <Screen
      title={t('levels.title')}
      back="/menu"
      footer={query.data && <Submit form={form} label={t('common.save')} />}
    >
      <Text tone="muted">{t('levels.intro')}</Text>
      <Loaded query={query}>
        {() => (
          <>
            {items.map(renderLevel)}
            <Button
              kind="secondary"
              icon={Plus}
              label={t('levels.add')}
              disabled={items.length >= limits.LevelList.items.max}
              onPress={() => setItems([...items, { id: newId(), name: '', minPoints: '' }])}
            />
            {form.isChanged && <Button kind="ghost" label={t('editor.discard')} onPress={form.discard} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
