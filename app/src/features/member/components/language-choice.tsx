import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { call } from '@/core/api';
import { setLanguage, useI18n } from '@/core/i18n';
import { useWrite } from '@/core/queries';
import { useMe } from '@/core/session/me';
import { type Language, languageNames } from '@/locales';
import { Button } from '@/ui/button';

/** Changes the language of this device, and of the profile when someone is signed in. */
export function LanguageChoice() {
  const { language: current } = useI18n();
  const me = useMe();
  const change = useWrite(async (language: Language) => {
    // The profile goes first because a phone may reload; the device changes even if the server is away.
    try {
      if (me) await call('updateMe', { body: { language } });
    } finally {
      await setLanguage(language);
    }
  });
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {(Object.keys(languageNames) as Language[]).map((language) => (
        <Button
          key={language}
          label={languageNames[language]}
          kind={language === current ? 'secondary' : 'ghost'}
          icon={language === current ? Check : undefined}
          onPress={() => change.mutate(language)}
        />
      ))}
    </View>
  );
}
