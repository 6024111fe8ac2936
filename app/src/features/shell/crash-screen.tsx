import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button, View } from 'react-native';

import { hasMessage, useI18n } from '@/core/i18n';
import { EmptyState } from '@/ui/empty-state';

import { Providers } from './providers';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useI18n();
  // What failed may be the download of the language itself.
  if (!hasMessage('shell.crashed')) return <Button title="Retry" onPress={() => void reloadAppAsync()} />;
  return (
    <Providers>
      <View className="flex-1 justify-center">
        <EmptyState
          icon={CircleAlert}
          text={t('shell.crashed')}
          action={{ label: t('common.retry'), onPress: () => void retry() }}
        />
      </View>
    </Providers>
  );
}
