import { router, useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import type { CaseSummary } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { goBack } from '@/core/screens/frame';
import { ListScreen } from '@/core/screens/list-screen';
import { Screen } from '@/core/screens/screen';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';

import { CaseView } from './case-view';

function CaseCard({ item, isOpen, onPress }: { item: CaseSummary; isOpen: boolean; onPress: () => void }) {
  const { t, format } = useI18n();
  return (
    <Card onPress={onPress} className={isOpen ? 'gap-2 border-accent' : 'gap-2'}>
      <View>
        <Text variant="label" userText>
          {item.author.displayName}
        </Text>
        <Text variant="small" tone="muted">
          {`${t(`kind.${item.targetType}`)} · ${format.ago(item.openedAt)}`}
        </Text>
      </View>
      <Text userText numberOfLines={2}>
        {item.excerpt}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {item.reporters > 0 && <Badge tone="danger" label={t('reports.count', { count: item.reporters })} />}
        {item.reasons.map((reason) => (
          <Badge key={reason} label={t(`reason.${reason}`)} />
        ))}
      </View>
    </Card>
  );
}

export function ReportsScreen() {
  const { t } = useI18n();
  const isWide = useIsWide();
  const pages = usePages('listCases', {});
  const { id: chosen } = useLocalSearchParams<{ id?: string }>();
  const id = chosen ?? (isWide ? pages.data?.[0]?.id : undefined);

  if (id && !isWide) {
    return (
      <Screen title={t('shell.reports')} back="/staff/reports">
        <CaseView id={id} onDecided={() => goBack('/staff/reports')} />
      </Screen>
    );
  }
  return (
    <ListScreen
      title={t('shell.reports')}
      back="/menu"
      actions={
        <IconButton icon={History} label={t('reports.history')} onPress={() => router.push('/staff/decisions')} />
      }
      pages={pages}
      empty={<EmptyState icon={ShieldCheck} text={t('reports.empty')} />}
      renderItem={(item) => (
        <CaseCard
          item={item}
          isOpen={item.id === id}
          onPress={() => (isWide ? router.setParams({ id: item.id }) : router.push(`/staff/reports?id=${item.id}`))}
        />
      )}
      detail={id && <CaseView key={id} id={id} onDecided={() => router.setParams({ id: undefined })} />}
    />
  );
}
