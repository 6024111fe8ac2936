import { useState } from 'react';

import { call, hasCode, limits, type TeamTexts } from '@/core/api';
import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Submit } from '@/core/screens/submit';
import { type Language, languageNames } from '@/locales';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Segmented } from '@/ui/segmented';
import { showToast } from '@/ui/toast';

const parts = { rules: 14, privacy: 10, contact: 3 };
const languages = (Object.keys(languageNames) as Language[]).map((value) => ({ value, label: languageNames[value] }));

function TextsForm({ language, saved }: { language: Language; saved: TeamTexts }) {
  const { t } = useI18n();
  const form = useForm({
    initial: saved,
    limits: limits.TeamTexts,
    draft: `texts/${language}`,
    async submit(body) {
      await call('saveTeamTexts', { language, body });
      showToast(t('common.saved'));
    },
  });
  return (
    <Card className="gap-4">
      {(Object.keys(parts) as (keyof typeof parts)[]).map((part) => (
        <Field
          key={part}
          label={t(`texts.${part}`)}
          hint={part === 'rules' ? t('texts.hint') : undefined}
          multiline
          rows={parts[part]}
          {...form.field(part)}
        />
      ))}
      <Submit form={form} label={t('common.save')} disabled={!form.isChanged} />
      {hasCode(form.failure, 'conflict') && (
        <Button kind="secondary" label={t('texts.takeTheirs')} onPress={form.discard} />
      )}
    </Card>
  );
}

export function TextsEditor() {
  const [language, setLanguage] = useState(useI18n().language);
  const query = useRead('getTeamTexts', { language });
  return (
    <>
      <Segmented options={languages} value={language} onChange={setLanguage} />
      <Loaded query={query}>{(saved) => <TextsForm key={language} language={language} saved={saved} />}</Loaded>
    </>
  );
}
