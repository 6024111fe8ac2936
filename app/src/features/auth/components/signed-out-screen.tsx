import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';

import type { FrameProps } from '@/core/screens/frame';
import { Screen } from '@/core/screens/screen';
import { accountAtom } from '@/core/session/session';

/** A narrow screen that gives way to the app as soon as someone is signed in. */
export function SignedOutScreen(frame: FrameProps) {
  return useAtomValue(accountAtom) ? <Redirect href="/" /> : <Screen {...frame} width="narrow" />;
}
