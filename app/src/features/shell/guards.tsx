import { Redirect, Stack } from 'expo-router';

import { ReadState } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { useMe, useMeQuery, useTeam } from '@/core/session/me';

// These only lead people to the right screen. The server decides what anyone may read or do.

export function MemberLayout() {
  const { isSignedIn, query } = useMeQuery();
  const team = useTeam();
  if (!isSignedIn) return <Redirect href="/welcome" />;
  if (!query.data) {
    return (
      <Screen title={team?.name ?? ''}>
        <ReadState query={query} />
      </Screen>
    );
  }
  if (query.data.status !== 'approved') return <Redirect href="/waiting" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function StaffLayout() {
  if (useMe()?.role !== 'staff') return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
