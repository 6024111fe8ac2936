import { useI18n } from '@/core/i18n';

import { SignInForm } from './components/sign-in-form';
import { SignedOutScreen } from './components/signed-out-screen';

export function SignInScreen() {
  const { t } = useI18n();
  return (
    <SignedOutScreen title={t('auth.signIn')} back="/welcome">
      <SignInForm />
    </SignedOutScreen>
  );
}
