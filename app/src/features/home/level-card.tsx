import Medal from 'lucide-react-native/icons/medal';
import { View } from 'react-native';

import type { Standing } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';

export function LevelCard({ standing: { level, nextLevel, points } }: { standing: Standing }) {
  const { t } = useI18n();
  const percent = nextLevel
    ? Math.floor(((points - level.minPoints) * 100) / (nextLevel.minPoints - level.minPoints))
    : 100;
  const ahead = nextLevel
    ? t('home.toNextLevel', { count: nextLevel.minPoints - points, level: isolate(nextLevel.name) })
    : t('home.topLevel');
  return (
    <Card className="gap-3">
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
      <ProgressBar percent={percent} label={ahead} tone="gold" />
      <Text variant="small" tone="muted">
        {ahead}
      </Text>
    </Card>
  );
}
