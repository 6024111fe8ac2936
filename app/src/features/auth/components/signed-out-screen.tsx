import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';

import type { FrameProps } from '@/core/screens/frame';
import { wantedPathAtom } from '@/core/screens/wanted-path';
import { accountAtom } from '@/core/session/session';

import { Entrance } from './entrance';

/** Gives way to the app as soon as someone is signed in. */
export function SignedOutScreen(frame: FrameProps) {
  const wantedPath = useAtomValue(wantedPathAtom);
  return useAtomValue(accountAtom) ? <Redirect href={wantedPath} /> : <Entrance {...frame} />;
}
