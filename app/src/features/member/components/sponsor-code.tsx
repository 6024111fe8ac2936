import { View } from 'react-native';

import { isolate, useI18n } from '@/core/i18n';
import { Text } from '@/ui/text';

export function SponsorCode({ code }: { code: string }) {
  const { t } = useI18n();
  return (
    <View className="items-center gap-1">
      <Text variant="label" tone="muted" center>
        {t('member.code')}
      </Text>
      <Text variant="title" tone="accent" center selectable>
        {isolate(`${code.slice(0, 4)}-${code.slice(4)}`)}
      </Text>
      <Text variant="small" tone="muted" center>
        {t('member.code.explained')}
      </Text>
    </View>
  );
}
