import { useState } from 'react';
import { View } from 'react-native';

import { ApiError } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { RulesText } from '@/features/member';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { FieldBox } from '@/ui/field-box';
import { Sheet } from '@/ui/sheet';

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

  function accept() {
    form.set('acceptRules', true);
    setIsReading(false);
  }

  return (
    <>
      <View className="-mb-2">
        <FieldBox error={form.errorOf('acceptRules') && t('auth.acceptRules.missing')}>
          <Choice
            role="checkbox"
            label={t('auth.acceptRules')}
            checked={form.values.acceptRules}
            onPress={() => form.set('acceptRules', !form.values.acceptRules)}
          />
        </FieldBox>
        <Button kind="ghost" label={t('auth.readRules')} onPress={() => setIsReading(true)} />
      </View>
      <Sheet title={t('member.rules')} isOpen={isReading} onClose={() => setIsReading(false)}>
        <RulesText />
        <Button label={t('auth.acceptRules')} onPress={accept} />
      </Sheet>
    </>
  );
}
