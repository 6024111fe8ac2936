import { router } from 'expo-router';
import { View } from 'react-native';

import type { Certificate, Home } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { useMe, useTeam } from '@/core/session/me';
import { EventCard } from '@/features/calendar';
import { CertificateRow } from '@/features/course';
import { useToday } from '@/features/due';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Logo } from '@/ui/logo';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { ContinueCard } from './continue-card';
import { FirstSteps } from './first-steps';
import { LevelCard } from './level-card';
import { Recommended } from './recommended';
import { StaffQueues } from './staff-queues';
import { Today } from './today';

export function HomeScreen() {
  const { t } = useI18n();
  const me = useMe();
  const query = useRead('getHome', { today: useToday() });
  const isWide = useIsWide();
  const logoUrl = useTeam()?.logoUrl;
  return (
    <Screen
      title={t('home.greeting', { name: isolate(me?.displayName ?? '') })}
      leading={!isWide && logoUrl && <Logo url={logoUrl} />}
      width="wide"
    >
      {me?.role === 'staff' && <StaffQueues />}
      <Loaded query={query}>
        {(home) => (
          <View className={cx('gap-4', isWide && 'flex-row items-start gap-6')}>
            <View className={cx('gap-4', isWide && 'w-1/2')}>
              {me?.isOwner && <FirstSteps home={home} />}
              <ContinueCard course={home.currentCourse} hasFinishedOne={home.certificates.length > 0} />
              <Recommended recommendations={home.recommendations} />
              {isWide && <Achievements home={home} />}
            </View>
            <View className={cx('gap-4', isWide && 'flex-1')}>
              <Today home={home} />
              {home.nextEvent && (
                <View className="gap-3">
                  <Text variant="title">{t('home.nextEvent')}</Text>
                  <EventCard event={home.nextEvent} />
                </View>
              )}
              {!isWide && <Achievements home={home} />}
            </View>
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

const Achievements = ({ home }: { home: Home }) => (
  <>
    <LevelCard standing={home.standing} />
    <Certificates certificates={home.certificates} />
  </>
);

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
