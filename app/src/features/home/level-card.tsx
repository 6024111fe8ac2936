import { router } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import { View } from 'react-native';

import type { Standing } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { WayAhead } from '@/features/points';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

export function LevelCard({ standing }: { standing: Standing }) {
  const { t } = useI18n();
  const { level, points } = standing;
  return (
    <Card onPress={() => router.navigate('/community/leaderboard')} className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-gold-soft">
          <Icon icon={Medal} size={24} tone="gold" />
        </View>
        <View className="flex-1 items-start">
          <Text variant="caption" tone="muted">
            {t('home.level')}
          </Text>
          <Text variant="title" userText>
            {level.name}
          </Text>
        </View>
        <Text variant="label" tone="gold">
          {t('home.points', { count: points })}
        </Text>
      </View>
      <WayAhead standing={standing} />
    </Card>
  );
}
