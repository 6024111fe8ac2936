import { useI18n } from '@/core/i18n';
import { Screen } from '@/core/screens/screen';

import { RulesText } from './components/rules-text';

export function RulesScreen() {
  return (
    <Screen title={useI18n().t('member.rules')} back="/">
      <RulesText />
    </Screen>
  );
}
