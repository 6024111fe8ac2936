import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { call, type EventFields, hasCode, type StaffEvent } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { ReadState } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { Submit } from '@/core/screens/submit';
import { newId } from '@/platform/ids';
import { Button } from '@/ui/button';
import { parseWholeNumber } from '@/ui/characters';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { cityOf } from './dates';
import { type EventForm, EventFormFields, fieldsOf, NumberField, textLimits, valuesOf } from './event-form';
import { ScopeChoice } from './staff-tools';

function Discard({ form }: { form: EventForm }) {
  const { t } = useI18n();
  return form.isChanged ? <Button kind="ghost" label={t('calendar.discard')} onPress={form.discard} /> : null;
}

export function NewEventScreen() {
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const { t } = useI18n();
  const [freshId] = useState(newId);
  const form: EventForm = useForm({
    initial: valuesOf(freshId, { title: '', kind: 'meeting', videoLink: '', date, time: '20:00', minutes: 60 }),
    limits: textLimits,
    draft: 'new-event',
    submit: async (values) => {
      const weeks = values.isWeekly ? (parseWholeNumber(values.weeks) ?? 0) : 1;
      const { id } = await call('createEvent', { body: { id: values.id, ...fieldsOf(values), weeks } });
      router.replace(`/events/${id}`);
    },
  });
  const { isWeekly } = form.values;

  return (
    <Screen title={t('calendar.new')} back="/calendar" footer={<Submit form={form} label={t('calendar.create')} />}>
      <EventFormFields form={form} />
      <Choice
        role="checkbox"
        label={t('calendar.weekly')}
        checked={isWeekly}
        onPress={() => form.set('isWeekly', !isWeekly)}
      />
      {isWeekly && <NumberField form={form} name="weeks" label={t('calendar.weeks')} />}
      <Discard form={form} />
    </Screen>
  );
}

function useDescribeField() {
  const { t, format } = useI18n();
  return (name: keyof EventFields, fields: EventFields) => {
    if (name === 'date' || name === 'time') return format[name](fields[name]);
    if (name === 'kind') return t(`calendar.${fields.kind}`);
    return name === 'timeZone' ? cityOf(fields.timeZone ?? '') : String(fields[name] ?? '');
  };
}

function EventEditor({ event: { id, fields, hasFollowing } }: { event: StaffEvent }) {
  const { t } = useI18n();
  const describe = useDescribeField();
  const [theirs, setTheirs] = useState<string[]>([]);

  /** Shows what a colleague wrote in the fields that were edited here too, and lets the next save replace just those. */
  async function compare(loaded: EventFields, edited: EventFields) {
    const current = (await call('getStaffEvent', { id })).fields;
    const clashes = (Object.keys(edited) as (keyof EventFields)[]).filter((name) =>
      [edited, current].every((side) => (side[name] ?? '') !== (loaded[name] ?? '')),
    );
    setTheirs(clashes.map((name) => describe(name, current)));
    form.set('loaded', { ...loaded, ...Object.fromEntries(clashes.map((name) => [name, current[name]])) });
  }

  const form: EventForm = useForm({
    initial: { ...valuesOf(id, fields), loaded: fields },
    limits: textLimits,
    draft: `event/${id}`,
    submit: async (values) => {
      const body = { loaded: values.loaded ?? fields, edited: fieldsOf(values), following: values.following };
      await call('editEvent', { id, body }).catch(async (error: unknown) => {
        if (hasCode(error, 'event_edited')) await compare(body.loaded, body.edited);
        throw error;
      });
      showToast(t('common.saved'));
      router.dismissTo(`/events/${id}`);
    },
  });

  return (
    <Screen title={t('calendar.edit')} back={`/events/${id}`} footer={<Submit form={form} label={t('common.save')} />}>
      {theirs.length > 0 && form.isChanged && (
        <Notice text={t('calendar.theirVersion', { values: theirs.map(isolate).join(' · ') })} />
      )}
      {hasFollowing && (
        <ScopeChoice following={form.values.following} onChange={(following) => form.set('following', following)} />
      )}
      <EventFormFields form={form} />
      <Text variant="small" tone="muted">
        {t('calendar.bookersAreTold')}
      </Text>
      <Discard form={form} />
    </Screen>
  );
}

export function EditEventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useI18n();
  const query = useRead('getStaffEvent', { id });
  if (query.data) return <EventEditor event={query.data} />;
  return (
    <Screen title={t('calendar.edit')} back={`/events/${id}`}>
      <ReadState query={query} />
    </Screen>
  );
}
