import type { Ref } from 'react';

export type VideoState = 'loading' | 'ready' | 'failed';

export interface VideoCaptions {
  language: string;
  label: string;
  cues: readonly { start: number; end: number; text: string }[];
}

export interface VideoHandle {
  enterFullScreen: () => void;
}

/** The system's player and controls, filling their parent. What the person does with them comes back as a change. */
export interface VideoProps {
  ref: Ref<VideoHandle>;
  /** Each new object is loaded afresh. */
  source: { url: string; startAt: number };
  isPlaying: boolean;
  speed: number;
  captions: VideoCaptions | undefined;
  hasControls: boolean;
  exitFullScreenLabel: string;
  onPlayingChange: (isPlaying: boolean) => void;
  onSpeedChange: (speed: number) => void;
  onStateChange: (state: VideoState) => void;
  onTime: (seconds: number) => void;
}
