import { Redirect, Stack, usePathname } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import { stayLive } from '@/core/live';
import { ReadState } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { wantedPathAtom } from '@/core/screens/wanted-path';
import { useMe, useMeQuery, useTeam } from '@/core/session/me';
import { SafetySheets } from '@/features/moderation';
import { PushRouting, usePushRegistration } from '@/features/push';

import { staffDestinations } from './destinations';

// These only lead people to the right screen. The server decides what anyone may read or do.

export function MemberLayout() {
  const { isSignedIn, query } = useMeQuery();
  const team = useTeam();
  usePushRegistration(query.data);
  // After a sign-out, the next person starts at Home.
  const [cameSignedOut] = useState(!isSignedIn);
  if (!isSignedIn) return cameSignedOut ? <SignInFirst /> : <Redirect href="/welcome" />;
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

function SignInFirst() {
  const [path] = useState(usePathname());
  const setWantedPath = useSetAtom(wantedPathAtom);
  useEffect(() => setWantedPath(path), [path, setWantedPath]);
  return <Redirect href="/welcome" />;
}

function MemberScreens() {
  const setWantedPath = useSetAtom(wantedPathAtom);
  useEffect(() => setWantedPath('/'), [setWantedPath]);
  useEffect(stayLive, []);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <SafetySheets />
      <PushRouting />
    </>
  );
}

// A singular link reaches only the outer stack, so this one is told which screens it needs once.
const staffScreens = staffDestinations.map(({ href }) =>
  href.replace('/staff/', '').replace('courses', 'courses/index'),
);

export function StaffLayout() {
  if (useMe()?.role !== 'staff') return <Redirect href="/" />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {staffScreens.map((name) => (
        <Stack.Screen key={name} name={name} dangerouslySingular />
      ))}
    </Stack>
  );
}
