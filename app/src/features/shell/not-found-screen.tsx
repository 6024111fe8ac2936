import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { useI18n } from '@/core/i18n';
import { Screen } from '@/core/screens/screen';
import { EmptyState } from '@/ui/empty-state';

export function NotFoundScreen() {
  const { t } = useI18n();
  return (
    <Screen title={t('shell.notFound.title')}>
      <EmptyState
        icon={Compass}
        text={t('shell.notFound.text')}
        action={{ label: t('shell.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
