import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useIsOnline, useRead } from '@/core/queries';
import { type Language, languageNames } from '@/locales';
import { Video } from '@/platform/video';
import type { VideoHandle } from '@/platform/video-props';
import { Notice } from '@/ui/notice';
import { useIsWide } from '@/ui/theme';

import { Poster } from './poster';
import { type Preferences, useChangePreferences, useDevice } from './preferences';
import { Toolbar } from './toolbar';
import { useSharedPosition } from './use-shared-position';
import { type StreamOptions, useStream } from './use-stream';

export function Player({ placeholder, ...options }: StreamOptions & { placeholder: ReactNode }) {
  const device = useDevice();
  return device ? <TunedPlayer {...options} {...device} /> : placeholder;
}

function useCaptions(id: string, language: Language | undefined) {
  const cues = useRead('getCaptions', { id, language: language ?? 'en' }, { enabled: Boolean(language) }).data?.cues;
  return useMemo(() => language && cues && { language, label: languageNames[language], cues }, [language, cues]);
}

function TunedPlayer({
  preferences,
  isMetered,
  ...options
}: StreamOptions & { preferences: Preferences; isMetered: boolean }) {
  const { t, language } = useI18n();
  const { lessonId, playback } = options;
  const isOnline = useIsOnline();
  const change = useChangePreferences();
  const video = useRef<VideoHandle>(null);
  const stream = useStream(options, preferences.quality, isMetered);
  useSharedPosition(playback, stream);

  const [hasStarted, setHasStarted] = useState(false);
  if (stream.isPlaying && !hasStarted) setHasStarted(true);

  const captionLanguage = playback.captions.find((offered) => offered === (preferences.captions ?? language));
  const captions = useCaptions(lessonId, captionLanguage);
  // An upright video gets more height on a phone, and still leaves the lesson in view.
  const aspectRatio = Math.max(playback.width / playback.height, useIsWide() ? 16 / 9 : 4 / 5);

  function enterFullScreen() {
    stream.setIsPlaying(true);
    video.current?.enterFullScreen();
  }

  return (
    <View className="gap-1">
      <View className="w-full overflow-hidden rounded-lg" style={{ aspectRatio, backgroundColor: 'black' }}>
        <Video
          ref={video}
          source={stream.source}
          isPlaying={stream.isPlaying}
          speed={preferences.speed}
          captions={captions}
          hasControls={hasStarted}
          exitFullScreenLabel={t('video.exitFullScreen')}
          onPlayingChange={stream.setIsPlaying}
          onSpeedChange={(speed) => speed > 0 && speed !== preferences.speed && change({ speed })}
          onStateChange={stream.setState}
          onTime={stream.notePosition}
        />
        {!hasStarted && (
          <Poster playback={playback} startAt={stream.source.startAt} onPress={() => stream.setIsPlaying(true)} />
        )}
      </View>
      <Toolbar
        preferences={preferences}
        isSmall={stream.source.isSmall}
        languages={playback.captions}
        captionLanguage={captionLanguage}
        onFullScreen={enterFullScreen}
      />
      {stream.hasFailed &&
        (isOnline ? (
          <Notice tone="danger" text={t('video.failed')} action={{ label: t('common.retry'), onPress: stream.retry }} />
        ) : (
          <Notice text={t('video.offline')} />
        ))}
    </View>
  );
}
