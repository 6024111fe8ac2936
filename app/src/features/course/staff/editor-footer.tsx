import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useIsOnline } from '@/core/queries';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import type { Editor } from './use-editor';
import { type Entry, type Kind, useLifecycle } from './use-lifecycle';

interface Props {
  kind: Kind;
  entry: Entry;
  form: Omit<Editor<{ version: number }>, 'values' | 'set' | 'field'>;
  isUploading?: boolean;
}

/** Save and Publish, or the choice between two people's edits. */
export function EditorFooter({ kind, entry, form, isUploading = false }: Props) {
  const { t } = useI18n();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const { stepFor, isBusy } = useLifecycle(kind);
  const step = stepFor(entry);
  const isBlocked = isUploading || !isOnline;
  const buttonClass = isWide ? 'min-w-36' : 'grow';

  async function discard() {
    const question = { title: t('editor.discard'), message: t('editor.discard.message'), action: t('editor.discard') };
    if (await confirm({ ...question, danger: true })) form.discard();
  }

  if (form.isOutdated) {
    return (
      <View className="gap-2">
        <Notice tone="danger" text={t('editor.conflict')} />
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button
            kind="secondary"
            className={buttonClass}
            label={t('editor.conflict.theirs')}
            onPress={() => void discard()}
          />
          <Button className={buttonClass} label={t('editor.conflict.mine')} onPress={form.overwrite} />
        </View>
      </View>
    );
  }

  return (
    <View className="gap-2">
      {form.isChanged && form.error && <Notice tone="danger" text={form.error} />}
      <View className={cx('gap-2', isWide && 'flex-row items-center justify-end')}>
        {(form.isChanged || !isOnline) && (
          <View className={cx('flex-row items-center gap-2', isWide && 'flex-1')}>
            <Text variant="small" tone="muted" className="shrink">
              {t(isOnline ? 'editor.unsaved' : 'common.offline')}
            </Text>
            {form.isChanged && (
              <Button
                kind="ghost"
                label={t('editor.discard')}
                disabled={form.isSending}
                onPress={() => void discard()}
              />
            )}
          </View>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            kind={entry.state === 'published' || form.isChanged ? 'secondary' : 'primary'}
            className={buttonClass}
            label={step.label}
            icon={step.icon}
            busy={isBusy}
            disabled={isBlocked || form.isSending}
            onPress={form.isChanged && entry.state === 'draft' ? () => form.saveThen(step.onPress) : step.onPress}
          />
          <Button
            kind={form.isChanged ? 'primary' : 'secondary'}
            className={buttonClass}
            label={t('common.save')}
            busy={form.isSending}
            disabled={isBlocked || !form.isChanged}
            onPress={form.send}
          />
        </View>
      </View>
    </View>
  );
}
