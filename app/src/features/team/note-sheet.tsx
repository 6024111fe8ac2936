import { call, type FollowNote, limits, type Person } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { Submit } from '@/core/screens/submit';
import { useSendId } from '@/core/send-id';
import { useNameOf } from '@/features/community';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';

export function NoteSheet({ person, note, onClose }: { person: Person; note?: FollowNote; onClose: () => void }) {
  const { t } = useI18n();
  const nameOf = useNameOf();
  const sendOnce = useSendId();
  const form = useForm({
    initial: { text: note?.text ?? '' },
    limits: limits.NoteText,
    draft: `note/${note?.id ?? person.id}`,
    async submit(body) {
      if (note) await call('updateNote', { id: note.id, body });
      else await sendOnce(body, (id) => call('createNote', { id: person.id, body: { id, ...body } }));
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <Sheet isOpen title={nameOf(person)} onClose={onClose}>
      <Field label={t('team.note')} hint={t('team.note.private')} multiline autoFocus {...form.field('text')} />
      <Submit form={form} label={t('common.save')} />
    </Sheet>
  );
}
