import { useState } from 'react';
import { View } from 'react-native';

import { type Account, call } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Submit } from '@/core/screens/submit';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { AccountRow } from './account-row';
import type { AccountFormProps } from './form-props';

export function SponsorForm({ account, onDone }: AccountFormProps) {
  const { t } = useI18n();
  const [q, setQuery] = useState<string>();
  const found = useRead('searchAccounts', { q });
  // Null is the choice of nobody.
  const form = useForm<{ sponsor?: Account | null }>({
    initial: {},
    async submit({ sponsor }) {
      await call('changeSponsor', { id: account.id, body: { sponsorId: sponsor?.id } });
      onDone();
      showToast(t('common.saved'));
    },
  });
  const { sponsor } = form.values;
  const name = isolate(account.displayName);

  if (sponsor !== undefined) {
    return (
      <>
        <Text>
          {sponsor
            ? t('sponsor.effect', { name, sponsor: isolate(sponsor.displayName) })
            : t('roster.noSponsor.effect', { name })}
        </Text>
        <Submit form={form} label={t('sponsor.change')} />
        <Button kind="ghost" label={t('common.back')} onPress={() => form.set('sponsor', undefined)} />
      </>
    );
  }
  const candidates = found.data?.items.filter(({ id, status }) => status === 'approved' && id !== account.id);
  return (
    <>
      <SearchField label={t('roster.search')} onSearch={setQuery} />
      {account.sponsorId && !q ? (
        <Button kind="secondary" label={t('roster.noSponsor')} onPress={() => form.set('sponsor', null)} />
      ) : null}
      <View className="min-h-80 gap-2">
        {candidates?.length === 0 && <Text tone="muted">{t('roster.noMatch')}</Text>}
        <Loaded query={{ ...found, data: candidates }}>
          {(people) =>
            people.map((person) => (
              <AccountRow key={person.id} account={person} onPress={() => form.set('sponsor', person)} />
            ))
          }
        </Loaded>
      </View>
    </>
  );
}
