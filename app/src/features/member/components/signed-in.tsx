import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import type { Me } from '@/core/api';
import { Loaded } from '@/core/screens/loaded';
import { useMeQuery } from '@/core/session/me';

/** The body of a screen for people of any status. */
export function SignedIn({ children }: { children: (me: Me) => ReactNode }) {
  const { isSignedIn, query } = useMeQuery();
  return isSignedIn ? <Loaded query={query}>{children}</Loaded> : <Redirect href="/welcome" />;
}
