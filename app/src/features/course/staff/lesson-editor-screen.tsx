import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { call, limits, type StaffLesson } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { setRead, useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { LessonVideoEditor } from '@/features/video';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';

import { Columns } from './columns';
import { EditorFooter } from './editor-footer';
import { MarkdownField } from './markdown-field';
import { QuizEditor } from './quiz-editor';
import { StateBadge } from './state-badge';
import { useEditor } from './use-editor';

export function LessonEditorScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead('getStaffLesson', { id });
  if (query.data) return <LessonEditor key={id} lesson={query.data} />;
  return (
    <Screen title={t('editor.lesson')} back="/staff/courses" width="wide">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function LessonEditor({ lesson }: { lesson: StaffLesson }) {
  const { t } = useI18n();
  const { id, title, body = '', instructions = '', questions = [], version } = lesson;
  const form = useEditor({
    initial: { title, body, instructions, questions, version },
    limits: limits.LessonEdit,
    draft: `edit-lesson/${id}`,
    submit: async (edit) => setRead('getStaffLesson', { id }, await call('updateLesson', { id, body: edit })),
  });

  return (
    <Screen
      title={t('editor.lesson')}
      back={`/staff/courses/${lesson.courseId}`}
      width="wide"
      actions={
        <View>
          <StateBadge state={lesson.state} />
        </View>
      }
      footer={<EditorFooter kind="Lesson" entry={lesson} form={form} />}
    >
      <Columns
        first={
          <Card className="gap-4">
            <Field label={t('editor.title')} {...form.field('title')} />
            <MarkdownField {...form.field('body')} />
          </Card>
        }
        second={
          <>
            <LessonVideoEditor lessonId={id} />
            <QuizEditor
              questions={form.values.questions}
              onChange={(next) => form.set('questions', next)}
              errorOf={form.errorOf}
              readOnly={form.isSending}
            />
            <Card className="gap-3">
              <Text variant="heading">{t('editor.assignment')}</Text>
              <Field
                label={t('editor.instructions')}
                hint={t('editor.instructions.hint')}
                multiline
                rows={4}
                {...form.field('instructions')}
              />
            </Card>
          </>
        }
      />
    </Screen>
  );
}
