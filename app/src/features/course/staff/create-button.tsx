import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { call, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { newId } from '@/platform/ids';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

/** Asks for a title, then opens the editor of a new course, or of a new lesson in `courseId`. */
export function CreateButton({ courseId }: { courseId?: string }) {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  // Kept across retries, so that a lost reply makes no twin.
  const [id, setId] = useState(newId);
  const form = useForm({
    initial: { title: '' },
    limits: courseId ? limits.NewLesson : limits.NewCourse,
    submit: async ({ title }) => {
      const body = { id, title };
      await (courseId ? call('createLesson', { id: courseId, body }) : call('createCourse', { body }));
      setIsOpen(false);
      setId(newId());
      router.push(courseId ? `/staff/lessons/${id}` : `/staff/courses/${id}`);
    },
  });
  const label = t(courseId ? 'editor.newLesson' : 'editor.newCourse');

  return (
    <>
      <Button label={label} icon={Plus} kind={courseId ? 'secondary' : 'primary'} onPress={() => setIsOpen(true)} />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Field label={t('editor.title')} autoFocus {...form.field('title')} />
        <Submit form={form} label={t('editor.create')} />
      </Sheet>
    </>
  );
}
