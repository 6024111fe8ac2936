import { useEffect, useEffectEvent, useRef } from 'react';

import { call, type Playback } from '@/core/api';
import { watchForeground } from '@/platform/presence';

import type { Stream } from './use-stream';

const saveEveryMs = 10_000;

/** Tells the server where I am in a video, and follows when I have gone on with it on another device. */
export function useSharedPosition({ id, position }: Playback, stream: Stream) {
  const saved = useRef<number | undefined>(position);
  const ownPositions = useRef(new Set([position]));

  const save = useEffectEvent(() => {
    const seconds = Math.round(stream.readPosition());
    if (seconds === saved.current) return;
    saved.current = seconds;
    ownPositions.current.add(seconds);
    call('saveVideoPosition', { id, body: { seconds } }).catch(() => (saved.current = undefined));
  });

  useEffect(() => {
    const timer = setInterval(() => save(), saveEveryMs);
    const stopWatching = watchForeground((isInFront) => !isInFront && save());
    return () => {
      clearInterval(timer);
      stopWatching();
      save();
    };
  }, [stream.isPlaying]);

  const follow = useEffectEvent((seconds: number) => {
    // A read can overtake a save, and bring back where this very player was before.
    if (stream.isPlaying || ownPositions.current.has(seconds)) return;
    saved.current = seconds;
    stream.moveTo(seconds);
  });
  useEffect(() => follow(position), [position]);
}
