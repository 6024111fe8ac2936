import Play from 'lucide-react-native/icons/play';
import { Pressable, View } from 'react-native';

import type { Playback } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { CachedImage } from '@/platform/picture';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

import { clockTime } from '../clock-time';

interface Props {
  playback: Playback;
  startAt: number;
  onPress: () => void;
}

/** Covers the player until it is started. */
export function Poster({ playback: { posterUrl, seconds }, startAt, onPress }: Props) {
  const { t } = useI18n();
  const { accent } = useColors();
  const resume = startAt >= 1 ? t('video.resume', { time: clockTime(startAt) }) : undefined;
  return (
    <>
      <Pressable
        role="button"
        aria-label={resume ?? t('video.play')}
        onPress={onPress}
        className="absolute inset-0 items-center justify-center -outline-offset-2"
        style={{ backgroundColor: 'black' }}
      >
        {({ pressed }) => (
          <>
            <CachedImage url={posterUrl} fit="contain" />
            <View
              aria-hidden
              className="h-16 w-16 items-center justify-center rounded-full border border-line bg-surface"
              style={{ opacity: pressed ? 0.7 : 1 }}
            >
              <Play size={28} color={accent} fill={accent} />
            </View>
            {resume && (
              <View className="absolute inset-x-0 bottom-0 h-1 flex-row bg-scrim">
                <View style={{ backgroundColor: 'white', width: `${(100 * startAt) / seconds}%` }} />
              </View>
            )}
          </>
        )}
      </Pressable>
      <View className="pointer-events-none absolute inset-x-3 bottom-3 flex-row-reverse items-end justify-between gap-2">
        <Tag text={clockTime(seconds)} />
        {resume && <Tag text={resume} />}
      </View>
    </>
  );
}

const Tag = ({ text }: { text: string }) => (
  <View className="shrink rounded-full bg-surface px-2.5 py-1">
    <Text variant="caption">{text}</Text>
  </View>
);
