import { useVideoPlayer, VideoView } from 'expo-video';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface VideoProps {
  url: string;
  /** Told when playing fails or recovers. After a failure, a newly signed `url` resumes at the same second. */
  onFailedChange?: (hasFailed: boolean) => void;
}

/** A 16:9 player. A new signature on the same file doesn't interrupt it. */
export const Video = (props: VideoProps) => <Player key={props.url.split('?')[0]} {...props} />;

function Player({ url, onFailedChange }: VideoProps) {
  const [firstUrl] = useState(url);
  const player = useVideoPlayer(firstUrl, (created) => void (created.timeUpdateEventInterval = 1));
  const [hasFailed, setHasFailed] = useState(false);
  const loadedUrl = useRef(url);
  const position = useRef(0);
  const isFocused = useIsFocused();

  const report = useEffectEvent((failed: boolean) => {
    if (failed === hasFailed) return;
    setHasFailed(failed);
    onFailedChange?.(failed);
  });

  useEffect(() => {
    const subscriptions = [
      player.addListener('timeUpdate', ({ currentTime }) => {
        if (player.status === 'readyToPlay') position.current = currentTime;
      }),
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error' || status === 'readyToPlay') report(status === 'error');
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [player]);

  useEffect(() => {
    if (!hasFailed || url === loadedUrl.current) return;
    loadedUrl.current = url;
    const resumeAt = position.current;
    // A second failure arrives as a status too.
    player.replaceAsync(url).then(
      () => player.seekBy(resumeAt - player.currentTime),
      () => undefined,
    );
  }, [hasFailed, player, url]);

  // A screen stays mounted under the next one, and would go on talking.
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return (
    <View style={styles.frame}>
      <VideoView player={player} nativeControls playsInline contentFit="contain" style={styles.video} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 16 / 9, borderRadius: 14, overflow: 'hidden', backgroundColor: 'black' },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
