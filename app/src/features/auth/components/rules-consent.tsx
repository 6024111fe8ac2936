import { useState } from 'react';

import { ApiError } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { RulesText } from '@/features/member';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface ConsentForm {
  values: { acceptRules: boolean };
  set: (name: 'acceptRules', value: boolean) => void;
  errorOf: (name: 'acceptRules') => string | undefined;
}

export function requireConsent({ acceptRules }: ConsentForm['values']) {
  if (!acceptRules) throw new ApiError({ code: 'invalid', fields: [{ field: 'acceptRules', code: 'required' }] });
}

export function RulesConsent({ form }: { form: ConsentForm }) {
  const { t } = useI18n();
  const [isReading, setIsReading] = useState(false);
  return (
    <>
      <Choice
        role="checkbox"
        label={t('auth.acceptRules')}
        checked={form.values.acceptRules}
        onPress={() => form.set('acceptRules', !form.values.acceptRules)}
      />
      {form.errorOf('acceptRules') ? (
        <Text variant="small" tone="danger">
          {t('auth.acceptRules.missing')}
        </Text>
      ) : null}
      <Button kind="ghost" label={t('auth.readRules')} onPress={() => setIsReading(true)} />
      <Sheet title={t('member.rules')} isOpen={isReading} onClose={() => setIsReading(false)}>
        <RulesText />
      </Sheet>
    </>
  );
}
