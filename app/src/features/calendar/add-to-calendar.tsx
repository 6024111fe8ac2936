import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { Linking } from 'react-native';

import type { CalendarEvent } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { addToCalendar, type CalendarOutcome } from '@/platform/calendar';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function AddToCalendar({ event }: { event: CalendarEvent }) {
  const { t } = useI18n();
  const [step, setStep] = useState<CalendarOutcome | 'adding' | 'failed'>();

  function add() {
    setStep('adding');
    addToCalendar(event).then(setStep, () => setStep('failed'));
  }

  return (
    <>
      <Button
        kind="secondary"
        icon={step === 'added' ? CalendarCheck : CalendarPlus}
        label={t('calendar.add')}
        busy={step === 'adding'}
        disabled={step === 'added'}
        onPress={add}
      />
      {step === 'added' && <Notice text={t('calendar.added')} />}
      {step === 'downloaded' && <Notice text={t('calendar.downloaded')} />}
      {step === 'denied' && (
        <Notice
          tone="danger"
          text={t('calendar.denied')}
          action={{ label: t('calendar.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {step === 'no-calendar' && <Notice tone="danger" text={t('calendar.noCalendar')} />}
      {step === 'failed' && <Notice tone="danger" text={t('calendar.addFailed')} />}
    </>
  );
}
