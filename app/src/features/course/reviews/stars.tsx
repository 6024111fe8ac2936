import Star from 'lucide-react-native/icons/star';
import { Pressable, View } from 'react-native';

import type { CourseSummary } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { pressOnSpace } from '@/ui/space-key';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

const scale = [1, 2, 3, 4, 5];

function OneStar({ isLit, size }: { isLit: boolean; size: number }) {
  const { accent, outline } = useColors();
  return <Star size={size} color={isLit ? accent : outline} fill={isLit ? accent : 'none'} strokeWidth={1.5} />;
}

export function Stars({ count }: { count: number }) {
  const { t } = useI18n();
  return (
    <View accessible role="img" aria-label={t('review.stars', { count })} className="flex-row gap-0.5">
      {scale.map((star) => (
        <OneStar key={star} isLit={star <= count} size={15} />
      ))}
    </View>
  );
}

export function StarPicker({ value, onChange }: { value: number; onChange: (stars: number) => void }) {
  const { t } = useI18n();
  return (
    <View role="radiogroup" aria-label={t('review.rating')} className="flex-row justify-center">
      {scale.map((star) => (
        <Pressable
          key={star}
          role="radio"
          aria-checked={star === value}
          aria-label={t('review.stars', { count: star })}
          onPress={() => onChange(star)}
          {...pressOnSpace(() => onChange(star))}
          className="h-12 w-12 items-center justify-center rounded-full active:bg-sunken"
        >
          <OneStar isLit={star <= value} size={32} />
        </Pressable>
      ))}
    </View>
  );
}

export function Rating({ course: { rating, reviewCount } }: { course: CourseSummary }) {
  const { t, format } = useI18n();
  return (
    <View className="flex-row items-center gap-1.5">
      <OneStar isLit={rating !== undefined} size={16} />
      {rating !== undefined && <Text variant="label">{format.number(rating)}</Text>}
      <Text variant="small" tone="muted">
        {rating !== undefined && '· '}
        {t('review.count', { count: reviewCount })}
      </Text>
    </View>
  );
}
