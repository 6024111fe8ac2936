import '@/ui/global.css';
import '@/ui/browser.css';

import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';

import { useMe } from '@/core/session/me';
import { PhoneGate } from '@/features/phone';
import { ConfirmHost } from '@/ui/confirm';
import { useIsWide } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';

import { Providers } from './providers';
import { SideBar } from './side-bar';
import { useStartUp } from './start-up';

function Panes() {
  const me = useMe();
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row">
      {isWide && me?.status === 'approved' && <SideBar me={me} />}
      <View className="flex-1">
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}

export function RootLayout() {
  if (!useStartUp()) return null;
  return (
    <Providers>
      <StatusBar style="auto" />
      <PhoneGate>
        <Panes />
      </PhoneGate>
      <ConfirmHost />
      <ToastHost />
    </Providers>
  );
}
