import { router } from 'expo-router';
import { View } from 'react-native';

import type { Certificate } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { useMe } from '@/core/session/me';
import { CertificateRow } from '@/features/course';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { ContinueCard } from './continue-card';
import { LevelCard } from './level-card';
import { StaffQueues } from './staff-queues';

export function HomeScreen() {
  const { t } = useI18n();
  const me = useMe();
  const query = useRead('getHome', {});
  const isWide = useIsWide();
  return (
    <Screen title={t('home.greeting', { name: isolate(me?.displayName ?? '') })} width="wide">
      {me?.role === 'staff' && <StaffQueues />}
      <Loaded query={query}>
        {({ currentCourse, standing, certificates }) => (
          <View className={cx('gap-4', isWide && 'flex-row items-start')}>
            <View className={cx(isWide && 'w-3/5')}>
              <ContinueCard course={currentCourse} hasFinishedOne={certificates.length > 0} />
            </View>
            <View className={cx('gap-4', isWide && 'flex-1')}>
              <LevelCard standing={standing} />
              <Certificates certificates={certificates} />
            </View>
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

function Certificates({ certificates }: { certificates: Certificate[] }) {
  const { t } = useI18n();
  return (
    <Card flush>
      <View className="gap-1 p-4">
        <Text variant="heading">{t('certificate.list')}</Text>
        {certificates.length === 0 && (
          <Text variant="small" tone="muted">
            {t('certificate.none')}
          </Text>
        )}
      </View>
      {certificates.map((certificate) => (
        <CertificateRow key={certificate.id} certificate={certificate} />
      ))}
      {certificates.length > 1 && (
        <Button kind="ghost" label={t('home.allCertificates')} onPress={() => router.push('/certificates')} />
      )}
    </Card>
  );
}
