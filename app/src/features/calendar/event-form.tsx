import { DateTime } from 'luxon';
import { View } from 'react-native';

import { type EventFields, limits } from '@/core/api';
import type { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { useTeam } from '@/core/session/me';
import { parseWholeNumber } from '@/ui/characters';
import { Choice } from '@/ui/choice';
import { DateField } from '@/ui/date-field';
import { Field } from '@/ui/field';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';

import { cityOf } from './dates';

/** What is typed in the editor. */
export interface EventValues extends Required<Omit<EventFields, 'minutes'>> {
  /** Kept with the draft, so that a lost reply makes no second series, even after a restart. */
  id: string;
  minutes: string;
  weeks: string;
  isWeekly: boolean;
  following: boolean;
  /** The date as it was when the typing began. It stays with the draft, so that a colleague's later changes survive. */
  loaded?: EventFields;
}

// The bounds of a number are not lengths.
export const textLimits = { ...limits.EventFields, minutes: undefined };

export const valuesOf = (id: string, fields: EventFields): EventValues => ({
  id,
  description: '',
  timeZone: '',
  ...fields,
  minutes: String(fields.minutes),
  weeks: '12',
  isWeekly: false,
  following: false,
});

export function fieldsOf(values: EventValues): EventFields {
  const { title, description, kind, videoLink, date, time, timeZone } = values;
  return { title, description, kind, videoLink, date, time, timeZone, minutes: parseWholeNumber(values.minutes) ?? 0 };
}

export type EventForm = ReturnType<typeof useForm<EventValues>>;

export function NumberField({ form, name, label }: { form: EventForm; name: 'minutes' | 'weeks'; label: string }) {
  const { t } = useI18n();
  const error = form.errorOf(name) && t('calendar.between', limits.NewEvent[name]);
  return <Field kind="number" label={label} {...form.field(name)} error={error} />;
}

export function EventFormFields({ form }: { form: EventForm }) {
  const { t } = useI18n();
  const { values, set } = form;
  const teamZone = useTeam()?.timeZone;
  const zones = [...new Set([teamZone, DateTime.now().zoneName, values.loaded?.timeZone, values.timeZone])].filter(
    (zone): zone is string => Boolean(zone),
  );

  return (
    <>
      <Segmented
        options={[
          { value: 'meeting', label: t('calendar.meeting') },
          { value: 'live', label: t('calendar.live') },
        ]}
        value={values.kind}
        onChange={(kind) => set('kind', kind)}
      />
      <Field label={t('calendar.title')} {...form.field('title')} />
      <View className="flex-row flex-wrap gap-4">
        {(['date', 'time'] as const).map((name) => (
          <DateField
            key={name}
            className="grow basis-40"
            mode={name}
            label={t(`calendar.${name}`)}
            value={values[name]}
            onChange={(value) => set(name, value)}
            error={form.errorOf(name)}
          />
        ))}
        <View className="grow basis-40">
          <NumberField form={form} name="minutes" label={t('calendar.minutes')} />
        </View>
      </View>
      {zones.length > 1 && (
        <View role="radiogroup" aria-label={t('calendar.zone')} className="gap-2">
          <Text variant="label">{t('calendar.zone')}</Text>
          {zones.map((zone) => (
            <Choice
              key={zone}
              label={t('calendar.zoneOf', { city: isolate(cityOf(zone)) })}
              checked={zone === (values.timeZone || teamZone)}
              onPress={() => set('timeZone', zone)}
            />
          ))}
        </View>
      )}
      <Field
        label={t('calendar.link')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={isolate('https://')}
        {...form.field('videoLink')}
      />
      <Field label={t('calendar.description')} multiline rows={3} {...form.field('description')} />
    </>
  );
}
