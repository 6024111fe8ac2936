import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import type { Me } from '@/core/api';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { useMeQuery } from '@/core/session/me';
import { LanguageButton } from '@/features/member';

interface AccountScreenProps {
  title: string;
  signedOut?: ReactNode;
  children: (me: Me) => ReactNode;
}

/** A narrow screen for people of any status. */
export function AccountScreen({ title, signedOut = <Redirect href="/welcome" />, children }: AccountScreenProps) {
  const { isSignedIn, query } = useMeQuery();
  return (
    <Screen
      title={title}
      back={isSignedIn ? '/settings' : '/welcome'}
      actions={!isSignedIn && <LanguageButton />}
      width="narrow"
    >
      {isSignedIn ? <Loaded query={query}>{children}</Loaded> : signedOut}
    </Screen>
  );
}
