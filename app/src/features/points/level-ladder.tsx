import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Medal from 'lucide-react-native/icons/medal';
import { View } from 'react-native';

import type { Level, Standing } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

/** Every level, and the way from mine to the next. */
export function LevelLadder() {
  const { t } = useI18n();
  const levels = useRead('listLevels', {}).data?.items;
  const standing = useRead('getStanding', {}).data;
  if (!levels || !standing) return null;
  return (
    <Card className="gap-3">
      <Text variant="heading">{t('shell.levels')}</Text>
      {levels.map((level) => (
        <Rung key={level.id} level={level} standing={standing} />
      ))}
    </Card>
  );
}

function Rung({ level, standing }: { level: Level; standing: Standing }) {
  const { t } = useI18n();
  const isMine = level.id === standing.level.id;
  const isReached = level.minPoints <= standing.points;
  return (
    <View className={cx('gap-2', isMine && '-mx-2 rounded-md border border-gold-bright p-2')}>
      <View className="flex-row items-center gap-3">
        <View
          className={cx('h-9 w-9 items-center justify-center rounded-full', isReached ? 'bg-gold-soft' : 'bg-sunken')}
        >
          <Icon icon={isMine ? Medal : isReached ? Check : Lock} size={18} tone={isReached ? 'gold' : 'muted'} />
        </View>
        <Text variant="label" userText className="flex-1">
          {level.name}
        </Text>
        <Text variant="small" tone="muted">
          {t('home.points', { count: level.minPoints })}
        </Text>
      </View>
      {isMine && <WayAhead standing={standing} />}
    </View>
  );
}

export function WayAhead({ standing: { level, nextLevel, points } }: { standing: Standing }) {
  const { t } = useI18n();
  const percent = nextLevel
    ? Math.floor(((points - level.minPoints) * 100) / (nextLevel.minPoints - level.minPoints))
    : 100;
  const ahead = nextLevel
    ? t('home.toNextLevel', { count: nextLevel.minPoints - points, level: isolate(nextLevel.name) })
    : t('home.topLevel');
  return (
    <>
      <ProgressBar percent={percent} label={ahead} tone="gold" />
      <Text variant="small" tone="muted">
        {ahead}
      </Text>
    </>
  );
}
