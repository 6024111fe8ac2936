import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { call } from '@/core/api';
import { setLanguage, useI18n } from '@/core/i18n';
import { useWrite } from '@/core/queries';
import { useMe } from '@/core/session/me';
import { type Language, languageNames } from '@/locales';
import { Choice } from '@/ui/choice';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

/** Changes the language of this device, and of the profile when someone is signed in. */
function useLanguageSheet() {
  const { t, language: current } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const me = useMe();
  const change = useWrite(async (language: Language) => {
    // The profile goes first because a phone may reload; the device changes even if the server is away.
    try {
      if (me) await call('updateMe', { body: { language } });
    } finally {
      await setLanguage(language);
    }
  });

  function choose(language: Language) {
    setIsOpen(false);
    change.mutate(language);
  }

  const sheet = (
    <Sheet title={t('member.language')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <View role="radiogroup" aria-label={t('member.language')} className="gap-2">
        {(Object.keys(languageNames) as Language[]).map((language) => (
          <Choice
            key={language}
            label={languageNames[language]}
            checked={language === current}
            onPress={() => choose(language)}
          />
        ))}
      </View>
    </Sheet>
  );
  return { sheet, open: () => setIsOpen(true), chosen: change.isPending ? change.variables : current };
}

/** For a header, where someone who cannot read the screen finds it at once. */
export function LanguageButton() {
  const { t } = useI18n();
  const { sheet, open, chosen } = useLanguageSheet();
  const code = chosen.toUpperCase();
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${t('member.language')} (${code})`}
        onPress={open}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-line bg-surface px-3 hover:border-outline active:opacity-70"
      >
        <Icon icon={Globe} size={18} tone="accent" />
        <Text variant="caption">{code}</Text>
      </Pressable>
      {sheet}
    </>
  );
}

export function LanguageRow() {
  const { t } = useI18n();
  const { sheet, open, chosen } = useLanguageSheet();
  return (
    <>
      <ListRow icon={Globe} title={t('member.language')} subtitle={languageNames[chosen]} onPress={open} />
      {sheet}
    </>
  );
}
