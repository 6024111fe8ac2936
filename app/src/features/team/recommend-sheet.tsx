import { View } from 'react-native';

import { call } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Submit } from '@/core/screens/submit';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { Audience, type AudienceSheetProps } from './audience';

export function RecommendSheet({ people, onClose, onSent }: AudienceSheetProps) {
  const { t } = useI18n();
  const courses = usePages('listCourses', {});
  const form = useForm({
    initial: { courseId: '' },
    async submit({ courseId }) {
      await call('recommendCourse', { body: { courseId, memberIds: people.map(({ id }) => id) } });
      showToast(t('team.recommendation.sent'));
      onSent();
    },
  });
  return (
    <Sheet isOpen title={t('team.recommend')} onClose={onClose}>
      <Audience people={people} />
      <View role="radiogroup" aria-label={t('course.list')} className="gap-2">
        <Loaded query={courses}>
          {(items) =>
            items.map(({ id, title }) => (
              <Choice
                key={id}
                label={title}
                checked={form.values.courseId === id}
                onPress={() => form.set('courseId', id)}
              />
            ))
          }
        </Loaded>
      </View>
      {courses.loadMore && <Button kind="ghost" label={t('common.showMore')} onPress={courses.loadMore} />}
      <Text variant="small" tone="muted">
        {t(courses.data?.length === 0 ? 'course.none' : 'team.recommend.hint')}
      </Text>
      <Submit form={form} label={t('team.recommend.send')} disabled={!form.values.courseId} />
    </Sheet>
  );
}
