import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import type { FrameProps } from '@/core/screens/frame';
import { Screen } from '@/core/screens/screen';
import { LanguageButton } from '@/features/member';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { Summit } from './summit';

/** A screen on the way in. A wide window shows the summit beside it. */
export function Entrance(frame: FrameProps) {
  const { t } = useI18n();
  const isWide = useIsWide();
  return (
    <View className="flex-1 flex-row bg-ground">
      {isWide && (
        <View className="m-4 me-0 max-w-3xl flex-1 overflow-hidden rounded-xl bg-gold-soft">
          <View className="grow justify-center p-8">
            <Text role="none" variant="display" center>
              {t('auth.motto')}
            </Text>
          </View>
          <Summit />
        </View>
      )}
      <View className={cx('flex-1', isWide && 'pt-6')}>
        <Screen {...frame} actions={<LanguageButton />} width="narrow" />
      </View>
    </View>
  );
}
