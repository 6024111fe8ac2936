import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';

import { hasCode } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';

import { Seal } from './ornaments';

/** Where a certificate's QR code leads. Anyone may open it. */
export function VerifyScreen() {
  const { serial } = useLocalSearchParams<{ serial: string }>();
  const { t, format } = useI18n();
  const query = useRead('verifyCertificate', { serial });
  return (
    <Screen title={t('verify.title')}>
      {hasCode(query.error, 'not_found', 'invalid') ? (
        <EmptyState icon={SearchX} text={t('verify.unknown')} />
      ) : (
        <Loaded query={query}>
          {(facts) => (
            <Card className="items-center gap-5 py-8">
              <Seal size={96} />
              <Text variant="heading" tone="accent" center>
                {t('verify.genuine')}
              </Text>
              <Fact label={t('certificate.awardedTo')} value={facts.displayName} />
              <Fact label={t('course.title')} value={facts.courseTitle} />
              <Fact label={t('verify.date')} value={format.date(facts.issuedAt)} />
            </Card>
          )}
        </Loaded>
      )}
    </Screen>
  );
}

const Fact = ({ label, value }: { label: string; value: string }) => (
  <View className="w-full">
    <Text variant="small" tone="muted" center>
      {label}
    </Text>
    <Text variant="title" userText center>
      {value}
    </Text>
  </View>
);
