import { type SyntheticEvent, useEffect, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';

import { faces } from './fonts';
import type { VideoCaptions, VideoProps, VideoState } from './video-props';

// Not expo-video's browser half, which takes no caption track and starts playing whenever its link is replaced.

// Browsers size captions by the video's height, which on a phone is too small to read.
const captionStyle = `::cue { font-family: ${faces.medium.fontFamily} } video:not(:fullscreen)::cue { font-size: clamp(15px, 2vw, 20px) }`;

const timestamp = (seconds: number) => new Date(seconds * 1000).toISOString().slice(-13, -1);
const escape = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');

function showCaptions(video: HTMLVideoElement, { language, label, cues }: VideoCaptions) {
  const blocks = cues.map(({ start, end, text }) => `\n${timestamp(start)} --> ${timestamp(end)}\n${escape(text)}\n`);
  const src = URL.createObjectURL(new Blob(['WEBVTT\n', ...blocks], { type: 'text/vtt' }));
  const element = Object.assign(document.createElement('track'), { kind: 'captions', srclang: language, label, src });
  video.append(element);
  element.track.mode = 'showing';
  return () => {
    element.track.mode = 'disabled';
    element.remove();
    URL.revokeObjectURL(src);
  };
}

/** The picture stays in view while the next link loads. */
function load(video: HTMLVideoElement, url: string) {
  if (video.readyState >= video.HAVE_CURRENT_DATA) {
    const frame = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    frame.getContext('2d')?.drawImage(video, 0, 0);
    video.poster = frame.toDataURL('image/jpeg');
  }
  video.src = url;
}

function stateOf(video: HTMLVideoElement): VideoState {
  if (video.error) return 'failed';
  const needed = video.paused || video.ended ? video.HAVE_METADATA : video.HAVE_FUTURE_DATA;
  return video.seeking || video.readyState < needed ? 'loading' : 'ready';
}

function enterFullScreen(video: HTMLVideoElement & { webkitEnterFullscreen?: () => void }) {
  if (document.fullscreenEnabled) void video.requestFullscreen();
  else video.webkitEnterFullscreen?.(); // an iPhone
}

export function Video({ ref, source, isPlaying, speed, captions, hasControls, ...listeners }: VideoProps) {
  const element = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({ enterFullScreen: () => element.current && enterFullScreen(element.current) }));

  useLayoutEffect(() => {
    if (element.current) load(element.current, source.url);
  }, [source]);

  const onRefusal = useEffectEvent(({ name }: Error) => name === 'NotAllowedError' && listeners.onPlayingChange(false));
  // A layout effect runs within the tap, outside which Safari plays nothing.
  useLayoutEffect(() => {
    if (isPlaying) element.current?.play().catch((error: Error) => onRefusal(error));
    else element.current?.pause();
  }, [isPlaying, source]);

  useLayoutEffect(() => {
    if (element.current) element.current.playbackRate = element.current.defaultPlaybackRate = speed;
  }, [speed]);

  useEffect(() => (element.current && captions ? showCaptions(element.current, captions) : undefined), [captions]);

  function report({ currentTarget: video }: SyntheticEvent<HTMLVideoElement>) {
    if (video.readyState >= video.HAVE_METADATA && !video.error) listeners.onTime(video.currentTime);
    listeners.onStateChange(stateOf(video));
  }

  return (
    <>
      <style>{captionStyle}</style>
      <video
        ref={element}
        controls={hasControls}
        controlsList="nodownload"
        crossOrigin="anonymous"
        playsInline
        preload="metadata"
        style={{ position: 'absolute', width: '100%', height: '100%' }}
        onLoadedMetadata={(event) => {
          if (source.startAt > 0) event.currentTarget.currentTime = source.startAt;
          report(event);
        }}
        onPlay={() => listeners.onPlayingChange(true)}
        onPause={({ currentTarget }) =>
          currentTarget.paused && !currentTarget.error && listeners.onPlayingChange(false)
        }
        onRateChange={({ currentTarget }) => listeners.onSpeedChange(currentTarget.playbackRate)}
        onTimeUpdate={report}
        onSeeking={report}
        onSeeked={report}
        onWaiting={report}
        onCanPlay={report}
        onError={report}
      />
    </>
  );
}
