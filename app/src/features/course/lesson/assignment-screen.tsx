import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { type Assignment, call, hasCode, type Lesson, limits, upload } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { refreshScreen, setRead, useRead } from '@/core/queries';
import { Screen } from '@/core/screens/screen';
import { Submit } from '@/core/screens/submit';
import { useSendId } from '@/core/send-id';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Markdown } from '@/ui/markdown';
import { Text } from '@/ui/text';

import { AssignmentPhotos, type Photo } from './assignment-photos';
import { LessonState, NextStep } from './next-step';
import { StepUnavailable } from './step-unavailable';

export function AssignmentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const query = useRead('getLesson', { id });
  const lesson = query.data;
  if (!lesson?.instructions) return <StepUnavailable title={t('assignment.title')} lessonId={id} query={query} />;
  return <AssignmentForm key={id} lesson={lesson} instructions={lesson.instructions} />;
}

function useAssignmentForm({ id, assignment }: Lesson, onSent: () => void) {
  const withId = useSendId();
  // A retry sends only the photos that didn't get through.
  const uploaded = useRef(new Map<string, string>());

  async function keyOf(photo: Photo) {
    if (typeof photo === 'string') return photo;
    const key = uploaded.current.get(photo.uri) ?? (await upload('assignment', photo));
    uploaded.current.set(photo.uri, key);
    return key;
  }

  return useForm<{ text: string; photos: Photo[] }>({
    initial: { text: assignment?.text ?? '', photos: assignment?.imageKeys ?? [] },
    limits: limits.AssignmentAnswer,
    draft: `assignment/${id}`,
    async submit({ text, photos }) {
      const body = { text, imageKeys: await Promise.all(photos.map(keyOf)) };
      try {
        const after = await withId(body, (handIn) => call('submitAssignment', { id, body: { id: handIn, ...body } }));
        setRead('getLesson', { id }, after);
        uploaded.current.clear();
        onSent();
      } catch (error) {
        // The server erases uploads that stay unattached for a day.
        if (hasCode(error, 'invalid')) uploaded.current.clear();
        if (hasCode(error, 'already_graded')) void refreshScreen();
        throw error;
      }
    },
  });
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
      title={t('assignment.title')}
      back={`/lessons/${lesson.id}`}
      footer={
        isWriting ? (
          <Submit form={form} label={t(assignment ? 'assignment.resubmit' : 'assignment.submit')} />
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
            onChange={form.isSending ? undefined : (photos) => form.set('photos', photos)}
          />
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
