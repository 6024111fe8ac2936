import { Redirect, Stack } from 'expo-router';
import { useEffect } from 'react';

import { stayLive } from '@/core/live';
import { ReadState } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { useMe, useMeQuery, useTeam } from '@/core/session/me';
import { SafetySheets } from '@/features/moderation';
import { PushRouting, usePushRegistration } from '@/features/push';

// These only lead people to the right screen. The server decides what anyone may read or do.

export function MemberLayout() {
  const { isSignedIn, query } = useMeQuery();
  const team = useTeam();
  usePushRegistration(query.data);
  if (!isSignedIn) return <Redirect href="/welcome" />;
  if (!query.data) {
    return (
      <Screen title={team?.name ?? ''}>
        <ReadState query={query} />
      </Screen>
    );
  }
  if (query.data.status !== 'approved') return <Redirect href="/waiting" />;
  return <MemberScreens key={query.data.id} />;
}

function MemberScreens() {
  useEffect(stayLive, []);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <SafetySheets />
      <PushRouting />
    </>
  );
}

export function StaffLayout() {
  if (useMe()?.role !== 'staff') return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
