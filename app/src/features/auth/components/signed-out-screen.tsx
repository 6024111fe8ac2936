import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { Screen } from '@/core/screens/screen';
import { accountAtom } from '@/core/session/session';

/** A narrow screen that gives way to the app as soon as someone is signed in. */
export function SignedOutScreen({ title, back, children }: { title: string; back?: string; children: ReactNode }) {
  if (useAtomValue(accountAtom)) return <Redirect href="/" />;
  return (
    <Screen title={title} back={back} width="narrow">
      {children}
    </Screen>
  );
}
