import { View } from 'react-native';

import { call, type Contact, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { optional } from '@/core/optional';
import { setRead } from '@/core/queries';
import { DiscardChanges } from '@/core/screens/discard-changes';
import { Submit } from '@/core/screens/submit';
import { useSendId } from '@/core/send-id';
import { DueField } from '@/features/due';
import { Chips } from '@/ui/chips';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { useStatusOptions } from './statuses';

interface ContactSheetProps {
  /** Absent for a new one. */
  contact?: Contact;
  onClose: () => void;
  onAdded?: (contact: Contact) => void;
}

export function ContactSheet({ contact, onClose, onAdded }: ContactSheetProps) {
  const { t } = useI18n();
  const withId = useSendId();
  const form = useForm({
    initial: {
      name: contact?.name ?? '',
      phone: contact?.phone ?? '',
      note: contact?.note ?? '',
      status: contact?.status ?? 'new',
      nextContactAt: contact?.nextContactAt ?? '',
    },
    limits: limits.ContactDraft,
    draft: `contact/${contact?.id ?? 'new'}`,
    async submit(typed) {
      const body = { ...typed, nextContactAt: optional(typed.nextContactAt) };
      const saved = await (contact
        ? call('updateContact', { id: contact.id, body })
        : withId(body, (id) => call('createContact', { body: { id, ...body } })));
      // The next change, or an Undo, starts from what the details show.
      setRead('getContact', { id: saved.id }, saved);
      onClose();
      onAdded?.(saved);
    },
  });
  return (
    <Sheet isOpen title={t(contact ? 'contact.edit' : 'contact.add')} onClose={onClose}>
      <Field
        label={t('contact.name')}
        autoFocus={!contact}
        autoCapitalize="words"
        autoComplete="off"
        {...form.field('name')}
      />
      <Field
        label={t('contact.phone')}
        inputMode="tel"
        autoComplete="off"
        style={{ writingDirection: 'ltr' }}
        {...form.field('phone')}
      />
      <View className="gap-0.5">
        <Text variant="label">{t('contact.status')}</Text>
        <Chips
          label={t('contact.status')}
          options={useStatusOptions()}
          value={form.values.status}
          onChange={(status) => form.set('status', status)}
        />
      </View>
      <DueField
        label={t('contact.next')}
        value={form.values.nextContactAt}
        onChange={(date) => form.set('nextContactAt', date)}
        error={form.errorOf('nextContactAt')}
      />
      <Field label={t('contact.note')} multiline rows={3} {...form.field('note')} />
      <Submit form={form} label={t('common.save')} />
      <DiscardChanges form={form} onDone={onClose} />
    </Sheet>
  );
}
