import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { call, hasCode, type Playback } from '@/core/api';
import { refreshScreen, setRead, useIsOnline } from '@/core/queries';
import type { VideoState } from '@/platform/video-props';

import type { Quality } from './preferences';

const linkLifeMs = 13 * 60_000;
/** After waiting so many whole seconds in all, the large rendition gives way to the small one. */
const patienceSeconds = 4;
const deadConnectionMs = 45_000;
const retryDelaysMs = [0, 1000, 3000, 10_000];
const sameTroubleMs = 30_000;

export interface StreamOptions {
  lessonId: string;
  playback: Playback;
  /** When `playback` was fetched. */
  signedAt: number;
}

/** Keeps a video going at the same second through expired links, failures and changes of rendition. */
export function useStream({ lessonId, playback, signedAt }: StreamOptions, quality: Quality, isMetered: boolean) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isPlaying, setIsPlaying] = useState(false);
  const [state, setState] = useState<VideoState>('loading');
  const [waitedSeconds, setWaitedSeconds] = useState(0);
  const [retries, setRetries] = useState(0);
  const isSmall = quality === 'auto' ? isMetered || waitedSeconds >= patienceSeconds : quality === 'small';
  const linkOf = (links: Playback) => ({ isSmall, url: isSmall ? links.smallUrl : links.url });
  const [source, setSource] = useState({ ...linkOf(playback), signedAt, startAt: playback.position });
  const position = useRef(playback.position);
  const lastReload = useRef(0);

  // A screen stays mounted under the next one, and would go on talking.
  if (isPlaying && !isFocused) setIsPlaying(false);
  if (retries > 0 && !isOnline) setRetries(0);

  const reload = useEffectEvent(async () => {
    const turn = ++lastReload.current;
    try {
      const links = await call('getVideo', { id: lessonId });
      if (turn !== lastReload.current) return;
      if (links.id !== playback.id) return setRead('getVideo', { id: lessonId }, links);
      setSource({ ...linkOf(links), signedAt: Date.now(), startAt: position.current });
      setState('loading');
    } catch (error) {
      // Otherwise what is loaded plays on, until the player itself fails.
      if (hasCode(error, 'not_found', 'lesson_locked', 'forbidden')) void refreshScreen();
    }
  });

  const canLoad = isFocused && isOnline;
  const isWrongSize = source.isSmall !== isSmall;
  useEffect(() => {
    if (!canLoad || state === 'failed') return;
    const isLinkOld = Date.now() - source.signedAt > linkLifeMs;
    if (isWrongSize || (isLinkOld && (isPlaying || state === 'loading'))) void reload();
  }, [canLoad, isWrongSize, isPlaying, state, source]);

  const isStalled = isPlaying && state === 'loading' && isOnline;
  useEffect(() => {
    if (!isStalled) return;
    const counting = setInterval(() => setWaitedSeconds((seconds) => seconds + 1), 1000);
    const givingUp = setInterval(() => void reload(), deadConnectionMs);
    return () => [counting, givingUp].forEach(clearInterval);
  }, [isStalled, source]);

  useEffect(() => {
    const delay = retryDelaysMs[retries];
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (state === 'ready') timer = setTimeout(() => setRetries(0), sameTroubleMs);
    else if (state === 'failed' && canLoad && delay !== undefined)
      timer = setTimeout(() => void reload().then(() => setRetries(retries + 1)), delay);
    return () => clearTimeout(timer);
  }, [state, canLoad, retries]);

  return {
    source,
    isPlaying,
    setIsPlaying,
    setState,
    /** The first retries go unannounced. */
    hasFailed: isOnline ? state === 'failed' && retries >= 2 : state === 'failed' || (isPlaying && state === 'loading'),
    retry: () => setRetries(0),
    readPosition: () => position.current,
    notePosition: (seconds: number) => void (position.current = seconds),
    moveTo(seconds: number) {
      position.current = seconds;
      setSource({ ...linkOf(playback), signedAt, startAt: seconds });
      setState('loading');
    },
  };
}

export type Stream = ReturnType<typeof useStream>;
