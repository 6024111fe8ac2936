import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { call, limits, type StaffCourse, type StaffLessonSummary } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { setRead, useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';

import { Columns } from './columns';
import { CoverField } from './cover-field';
import { CreateButton } from './create-button';
import { EditorFooter } from './editor-footer';
import { OrderedList } from './ordered-list';
import { StateBadge } from './state-badge';
import { useCoverUpload } from './use-cover-upload';
import { useEditor } from './use-editor';

export function CourseEditorScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead('getStaffCourse', { id });
  if (query.data) return <CourseEditor key={id} course={query.data} />;
  return (
    <Screen title={t('editor.course')} back="/staff/courses" width="wide">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function CourseEditor({ course }: { course: StaffCourse }) {
  const { t, format } = useI18n();
  const { id, title, description, coverKey = '', version } = course;
  const form = useEditor({
    initial: { title, description, coverKey, version },
    limits: limits.CourseEdit,
    draft: `edit-course/${id}`,
    submit: async (body) => setRead('getStaffCourse', { id }, await call('updateCourse', { id, body })),
  });
  const cover = useCoverUpload((key) => form.set('coverKey', key));

  const contentsOf = ({ hasVideo, hasQuiz, hasAssignment }: StaffLessonSummary) =>
    [hasVideo && t('editor.video'), hasQuiz && t('editor.quiz'), hasAssignment && t('editor.assignment')]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen
      title={t('editor.course')}
      back="/staff/courses"
      width="wide"
      actions={
        <View>
          <StateBadge state={course.state} />
        </View>
      }
      footer={<EditorFooter kind="Course" entry={course} form={form} isUploading={cover.isRunning} />}
    >
      <Columns
        first={
          <Card className="gap-4">
            <Field label={t('editor.title')} {...form.field('title')} />
            <Field label={t('editor.description')} multiline rows={5} {...form.field('description')} />
            <CoverField
              upload={cover}
              value={form.values.coverKey}
              saved={{ key: course.coverKey, url: course.coverUrl }}
              error={form.errorOf('coverKey')}
              onRemove={() => form.set('coverKey', '')}
            />
          </Card>
        }
        second={
          <>
            <Text variant="title">{t('editor.lessons')}</Text>
            {!course.lessons.some(({ published }) => published) && (
              <Text tone="muted">{t('editor.lessons.empty')}</Text>
            )}
            <OrderedList
              courseId={id}
              items={course.lessons}
              describe={contentsOf}
              leading={(_, index) => (
                <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-sunken">
                  <Text variant="label" tone="muted">
                    {format.number(index + 1)}
                  </Text>
                </View>
              )}
            />
            <CreateButton courseId={id} />
          </>
        }
      />
    </Screen>
  );
}
