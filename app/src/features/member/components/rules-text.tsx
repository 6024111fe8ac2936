import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { useTeam } from '@/core/session/me';
import { readsRightToLeft } from '@/ui/characters';
import { LinkedText } from '@/ui/linked-text';
import { Markdown } from '@/ui/markdown';

type Part = 'rules' | 'privacy' | 'contact';

export function RulesText({ parts = ['rules', 'privacy', 'contact'] }: { parts?: Part[] }) {
  const texts = useRead('getTeamTexts', { language: useI18n().language });
  const contact = useTeam()?.contact;
  return (
    <Loaded query={texts}>
      {(text) => (
        <View className="gap-8">
          {parts.map((part) => (
            <Markdown key={part} text={text[part]} />
          ))}
          {contact && parts.includes('contact') ? (
            <LinkedText
              variant="label"
              className="-mt-5"
              text={contact}
              style={{ writingDirection: readsRightToLeft(contact) ? 'rtl' : 'ltr' }}
            />
          ) : null}
        </View>
      )}
    </Loaded>
  );
}
