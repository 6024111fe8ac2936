import { router } from 'expo-router';

import type { Recommendation } from '@/core/api';
import { useRecommendedBy } from '@/features/course';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

export function Recommended({ recommendations }: { recommendations: Recommendation[] }) {
  const recommendedBy = useRecommendedBy();
  if (recommendations.length === 0) return null;
  return (
    <Card flush>
      {recommendations.map(({ courseId, title, leader }) => (
        <ListRow
          key={courseId}
          title={title}
          subtitle={recommendedBy(leader)}
          leading={<Avatar name={leader.displayName ?? ''} url={leader.avatarUrl} />}
          onPress={() => router.push(`/courses/${courseId}`)}
        />
      ))}
    </Card>
  );
}
