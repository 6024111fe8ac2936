import { router, useLocalSearchParams } from 'expo-router';

import { useI18n } from '@/core/i18n';
import { Screen } from '@/core/screens/screen';

import { ContactDetails } from './contact-details';

export function ContactScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('contact.one')} back="/contacts">
      <ContactDetails id={id} onDeleted={() => (router.canGoBack() ? router.back() : router.replace('/contacts'))} />
    </Screen>
  );
}
