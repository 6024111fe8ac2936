import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import Minimize from 'lucide-react-native/icons/minimize';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Modal, Pressable, StatusBar, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { faces } from './fonts';
import type { VideoCaptions, VideoProps } from './video-props';

const textAt = (seconds: number, cues: VideoCaptions['cues'] = []) =>
  cues
    .filter(({ start, end }) => start <= seconds && seconds < end)
    .map(({ text }) => text)
    .join('\n');

// The speed goes first, since on iOS setting it starts the video.
function steer(player: VideoPlayer, isPlaying: boolean, speed: number) {
  if (player.playbackRate !== speed) player.playbackRate = speed;
  if (isPlaying) player.play();
  else player.pause();
}

const seek = (player: VideoPlayer, seconds: number) => void (player.currentTime = seconds);

export function Video({ ref, source, isPlaying, speed, captions, hasControls, ...props }: VideoProps) {
  const player = useVideoPlayer(null, (created) => void (created.timeUpdateEventInterval = 0.25));
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [caption, setCaption] = useState('');
  // While a source is being replaced, the player's time and pauses say nothing about the person.
  const isSettled = useRef(false);
  useImperativeHandle(ref, () => ({ enterFullScreen: () => setIsFullScreen(true) }));

  function reportStatus(status: VideoPlayer['status']) {
    if (isSettled.current) props.onStateChange(status === 'error' ? 'failed' : status === 'loading' ? status : 'ready');
  }

  const onReplaced = useEffectEvent(() => {
    seek(player, source.startAt);
    steer(player, isPlaying, speed);
    isSettled.current = true;
    reportStatus(player.status);
  });
  const onRefused = useEffectEvent(() => props.onStateChange('failed'));
  useEffect(() => {
    let isCurrent = true;
    isSettled.current = false;
    player.replaceAsync(source.url).then(
      () => isCurrent && onReplaced(),
      () => isCurrent && onRefused(),
    );
    return () => void (isCurrent = false);
  }, [player, source]);

  useEffect(() => steer(player, isPlaying, speed), [player, isPlaying, speed]);

  const isReady = () => isSettled.current && player.status === 'readyToPlay';
  useEventListener(player, 'statusChange', ({ status }) => {
    // Loading is how a jump shows. A player that has lost its item says 0.
    if (isSettled.current && status === 'loading' && player.currentTime > 0) props.onTime(player.currentTime);
    reportStatus(status);
  });
  useEventListener(
    player,
    'playingChange',
    (now) => (now.isPlaying || isReady()) && props.onPlayingChange(player.playing),
  );
  useEventListener(player, 'playToEnd', () => props.onPlayingChange(false));
  useEventListener(player, 'playbackRateChange', ({ playbackRate }) => props.onSpeedChange(playbackRate));
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isReady()) props.onTime(currentTime);
    setCaption(textAt(currentTime, captions?.cues));
  });

  const picture = (
    <View style={styles.stage}>
      <VideoView
        player={player}
        nativeControls={hasControls}
        fullscreenOptions={noFullScreen}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
      {captions && caption !== '' && (
        <View pointerEvents="none" style={styles.captionBox}>
          <Text style={[faces.medium, styles.caption, isFullScreen && styles.largeCaption]}>{caption}</Text>
        </View>
      )}
    </View>
  );
  if (!isFullScreen) return picture;

  const exit = () => setIsFullScreen(false);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={exit}
    >
      <StatusBar hidden />
      <SafeAreaProvider>
        <SafeAreaView style={styles.fullScreen}>
          <Pressable role="button" aria-label={props.exitFullScreenLabel} onPress={exit} style={styles.exit}>
            <Minimize color="white" size={22} />
          </Pressable>
          {picture}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

// expo-video takes no caption file, and the system's own full screen would leave ours behind.
const noFullScreen = { enable: false };

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  fullScreen: { flex: 1, backgroundColor: 'black' },
  exit: { alignSelf: 'flex-end', width: 56, height: 44, alignItems: 'center', justifyContent: 'center' },
  captionBox: { margin: 12, paddingHorizontal: 8, paddingVertical: 2, borderRadius: 6, backgroundColor: '#000000c0' },
  caption: { color: 'white', fontSize: 15, textAlign: 'center' },
  largeCaption: { fontSize: 20 },
});
