import { router } from 'expo-router';
import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { Button } from '@/ui/button';

import { SignInForm } from './components/sign-in-form';
import { SignedOutScreen } from './components/signed-out-screen';

export function SignInScreen() {
  const { t } = useI18n();
  return (
    <SignedOutScreen title={t('auth.signIn')} back="/welcome">
      <SignInForm />
      <View className="border-t border-line pt-5">
        <Button kind="secondary" label={t('auth.join')} onPress={() => router.dismissTo('/sign-up')} />
      </View>
    </SignedOutScreen>
  );
}
