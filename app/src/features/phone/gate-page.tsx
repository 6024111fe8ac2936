import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconType } from '@/ui/icon';
import { Text } from '@/ui/text';

interface GatePageProps {
  icon: IconType;
  title: string;
  text: string;
  children: ReactNode;
}

/** A page that stands in place of every screen, and so outside the navigators. */
export function GatePage({ icon, title, text, children }: GatePageProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View role="main" className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-6">
          <View className="w-full max-w-sm gap-4 self-center">
            <View className="h-20 w-20 items-center justify-center self-center rounded-full bg-accent-soft">
              <Icon icon={icon} size={34} tone="accent" />
            </View>
            <Text variant="display" center>
              {title}
            </Text>
            <Text tone="muted" center className="mb-2">
              {text}
            </Text>
            {children}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
