import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';

import type { Assignment, Lesson } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Screen } from '@/core/screens/screen';
import { Submit } from '@/core/screens/submit';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Markdown } from '@/ui/markdown';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';

import { AssignmentPhotos } from './assignment-photos';
import { LessonState, NextStep } from './next-step';
import { StepUnavailable } from './step-unavailable';
import { useAssignmentForm } from './use-assignment-form';

export function AssignmentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const query = useRead('getLesson', { id });
  const lesson = query.data;
  if (!lesson?.instructions) return <StepUnavailable title={t('assignment.title')} lessonId={id} query={query} />;
  return <AssignmentForm key={id} lesson={lesson} instructions={lesson.instructions} />;
}

function AssignmentForm({ lesson, instructions }: { lesson: Lesson; instructions: string }) {
  const { t } = useI18n();
  const { assignment } = lesson;
  const [isEditing, setIsEditing] = useState(false);
  const form = useAssignmentForm(lesson, () => setIsEditing(false));
  const images = assignment?.images ?? [];
  const isWaiting = assignment?.status === 'submitted';
  const isWriting = !assignment || assignment.status === 'redo' || (isWaiting && isEditing);
  return (
    <Screen
      // Starts again at the top, where the new status is.
      key={assignment?.status}
      title={t('assignment.title')}
      back={`/lessons/${lesson.id}`}
      footer={
        isWriting ? (
          <>
            {form.uploadPercent !== undefined && (
              <ProgressBar percent={form.uploadPercent} label={t('assignment.photos')} />
            )}
            <Submit form={form} label={t(assignment ? 'assignment.resubmit' : 'assignment.submit')} />
          </>
        ) : (
          <>
            <LessonState lesson={lesson} />
            <NextStep lesson={lesson} from="assignment" />
          </>
        )
      }
    >
      {assignment && <Verdict assignment={assignment} />}
      <View className="items-start gap-2">
        <Text variant="title" userText>
          {lesson.title}
        </Text>
      </View>
      <Markdown text={instructions} />
      {isWriting ? (
        <>
          <Field
            label={t('assignment.answer')}
            hint={t('assignment.draftKept')}
            multiline
            rows={7}
            {...form.field('text')}
          />
          <AssignmentPhotos
            photos={form.values.photos}
            images={images}
            error={form.values.photos.map((_, index) => form.errorOf(`imageKeys.${index}`)).find(Boolean)}
            editing={form.photoEditing}
          />
          {isWaiting && (
            <Button
              kind="ghost"
              label={t('common.cancel')}
              disabled={form.isSending}
              onPress={() => setIsEditing(false)}
            />
          )}
        </>
      ) : (
        <Card className="gap-3">
          <Text variant="caption" tone="muted">
            {t('assignment.answer')}
          </Text>
          <Text userText>{assignment.text}</Text>
          {images.length > 0 && <AssignmentPhotos photos={assignment.imageKeys} images={images} />}
          {isWaiting && (
            <Button kind="secondary" icon={Pencil} label={t('common.edit')} onPress={() => setIsEditing(true)} />
          )}
        </Card>
      )}
    </Screen>
  );
}

const statusTones = { submitted: 'neutral', graded: 'accent', redo: 'danger' } as const;

function Verdict({ assignment }: { assignment: Assignment }) {
  const { t, format } = useI18n();
  const { status, grade } = assignment;
  const comment = assignment.comment ?? assignment.previousComment;
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge tone={statusTones[status]} label={t(`assignment.status.${status}`)} />
        <Text variant="small" tone="muted">
          {format.ago(assignment.updatedAt)}
        </Text>
      </View>
      {grade !== undefined && <Text variant="title">{t('assignment.grade', { grade })}</Text>}
      {comment ? (
        <>
          <Text variant="caption" tone="muted">
            {t(status === 'submitted' ? 'assignment.previousComment' : 'assignment.comment')}
          </Text>
          <Text userText>{comment}</Text>
        </>
      ) : null}
    </Card>
  );
}
