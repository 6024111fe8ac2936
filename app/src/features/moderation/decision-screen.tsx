import { router, useLocalSearchParams } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';

import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { Snapshot } from './snapshot';

/** Tells a member what staff did, and why. */
export function DecisionScreen() {
  const { t, format } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead('getDecision', { id });
  return (
    <Screen title={t('decision.title')} back="/notifications">
      <Loaded query={query}>
        {({ action, targetType, text, reason, hidesItem, createdAt }) => (
          <Card className="gap-3">
            <Text variant="title">{t(`decided.${action}`)}</Text>
            <Text variant="small" tone="muted">
              {format.dateTime(createdAt)}
            </Text>
            {reason ? <Text userText>{reason}</Text> : null}
            {(targetType !== 'profile' || hidesItem || action === 'restore') && (
              <Snapshot label={t(`kind.${targetType}`)} text={text} />
            )}
            {hidesItem && <Text tone="muted">{t('decision.isHidden')}</Text>}
            <Button kind="secondary" icon={Scale} label={t('shell.rules')} onPress={() => router.push('/rules')} />
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
