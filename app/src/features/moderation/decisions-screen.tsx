import History from 'lucide-react-native/icons/history';
import { View } from 'react-native';

import { call, type LoggedDecision } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, usePages, useWrite } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { useSendId } from '@/core/send-id';
import { PersonAvatar } from '@/features/community';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';

import { Snapshot } from './snapshot';

function DecisionCard({ decision }: { decision: LoggedDecision }) {
  const { t, format } = useI18n();
  const isOnline = useIsOnline();
  const sendOnce = useSendId();
  const undoing = useWrite((action: LoggedDecision['action']) => {
    const body = { action, targetType: decision.targetType, targetId: decision.targetId };
    return sendOnce(body, (id) => call('decide', { body: { id, ...body } }));
  });
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={decision.member} />
        <View className="flex-1">
          <Text variant="label" userText>
            {decision.member.displayName}
          </Text>
          <Text variant="small" tone="muted">
            {[format.dateTime(decision.createdAt), decision.staffName].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <Badge tone={decision.undo.length > 0 ? 'danger' : 'neutral'} label={t(`decided.${decision.action}`)} />
      {decision.reason ? <Text userText>{decision.reason}</Text> : null}
      <Snapshot label={t(`kind.${decision.targetType}`)} text={decision.text} />
      {decision.undo.map((action) => (
        <Button
          key={action}
          kind="secondary"
          label={t(`action.${action}`)}
          busy={undoing.isPending && undoing.variables === action}
          disabled={!isOnline}
          onPress={() => undoing.mutate(action)}
        />
      ))}
    </Card>
  );
}

export function DecisionsScreen() {
  const { t } = useI18n();
  return (
    <ListScreen
      title={t('reports.history')}
      back="/staff/reports"
      pages={usePages('listDecisions', {})}
      empty={<EmptyState icon={History} text={t('reports.history.empty')} />}
      renderItem={(decision) => <DecisionCard decision={decision} />}
    />
  );
}
