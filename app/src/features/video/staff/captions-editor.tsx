import { useMutation } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';

import { ApiError, call, type CaptionTrack } from '@/core/api';
import { describeError, useI18n } from '@/core/i18n';
import { refreshScreen, useIsOnline, useWrite } from '@/core/queries';
import { type Language, languageNames } from '@/locales';
import { pickDocuments, readDocument } from '@/platform/documents';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

const languages = Object.keys(languageNames) as Language[];
const maxBytes = 2 << 20;

async function chooseAndSave(id: string, language: Language) {
  // Any type, since phones know none for SRT.
  const [file] = await pickDocuments({});
  if (!file) return;
  // The video itself, chosen by mistake, must not be read into memory.
  if (file.size > maxBytes) throw new ApiError({ code: 'unreadable_captions' });
  await call('saveCaptions', { id, language, body: await readDocument(file) });
  await refreshScreen();
}

export function CaptionsEditor({ lessonId, tracks }: { lessonId: string; tracks: CaptionTrack[] }) {
  const { t } = useI18n();
  return (
    <Card>
      <Text variant="heading">{t('video.captions')}</Text>
      <Text variant="small" tone="muted" className="my-3">
        {t('video.captions.hint')}
      </Text>
      {languages.map((language) => (
        <TrackRow
          key={language}
          id={lessonId}
          language={language}
          track={tracks.find((track) => track.language === language)}
        />
      ))}
    </Card>
  );
}

function TrackRow({ id, language, track }: { id: string; language: Language; track: CaptionTrack | undefined }) {
  const { t } = useI18n();
  const save = useMutation({ mutationFn: () => chooseAndSave(id, language) });
  const erase = useWrite(() => call('removeCaptions', { id, language }));
  const isBlocked = !useIsOnline() || save.isPending || erase.isPending;
  const named = { language: languageNames[language] };
  const line = save.error instanceof ApiError ? save.error.fields[0]?.field.replace('line.', '') : undefined;

  async function remove() {
    if (await confirm({ title: t('video.captions.remove', named), action: t('common.delete'), danger: true }))
      erase.mutate();
  }

  return (
    <View className="border-t border-line py-0.5">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" tone={track ? 'ink' : 'muted'}>
            {named.language}
          </Text>
          {track && (
            <Text variant="small" tone="muted">
              {t('video.captions.count', { count: track.cueCount })}
            </Text>
          )}
        </View>
        {track && (
          <IconButton
            icon={Trash}
            label={t('video.captions.remove', named)}
            disabled={isBlocked}
            onPress={() => void remove()}
          />
        )}
        <IconButton
          icon={track ? Upload : Plus}
          label={t(track ? 'video.captions.replace' : 'video.captions.add', named)}
          disabled={isBlocked}
          onPress={save.mutate}
        />
      </View>
      {save.error && (
        <View className="pb-2">
          <Notice
            tone="danger"
            text={line ? t('import.stopped', { line, cause: t('field.bad_timing') }) : describeError(save.error)}
          />
        </View>
      )}
    </View>
  );
}
