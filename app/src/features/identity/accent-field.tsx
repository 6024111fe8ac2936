import { Pressable, View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { isColour, type Palette, palettesFor } from '@/ui/accent';
import { Field } from '@/ui/field';
import { pressOnSpace } from '@/ui/space-key';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';
import { palettes } from '@/ui/tokens';

// The first is the app's own, which the team stores as none.
const swatches = [
  ['green', ''],
  ['teal', '#0b7285'],
  ['blue', '#2456a6'],
  ['violet', '#6741b8'],
  ['pink', '#b02a6b'],
  ['orange', '#c2570c'],
  ['grey', '#46505a'],
] as const;

interface AccentFieldProps {
  value: string;
  error?: string;
  onChangeText: (value: string) => void;
}

export function AccentField({ value, error, onChangeText }: AccentFieldProps) {
  const { t } = useI18n();
  const { light, dark } = palettesFor(value);
  return (
    <View className="gap-2">
      <Text variant="label">{t('identity.accent')}</Text>
      <View role="radiogroup" aria-label={t('identity.accent')} className="flex-row flex-wrap gap-0.5">
        {swatches.map(([name, colour]) => {
          const [isChosen, choose] = [colour === value.toLowerCase(), () => onChangeText(colour)];
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={t(`identity.accent.${name}`)}
              aria-checked={isChosen}
              onPress={choose}
              {...pressOnSpace(choose)}
              className={cx(
                'h-11 w-11 rounded-full border-2 p-1 active:opacity-70',
                isChosen ? 'border-ink' : 'border-transparent',
              )}
            >
              <View className="flex-1 rounded-full" style={{ backgroundColor: colour || palettes.light.accent }} />
            </Pressable>
          );
        })}
      </View>
      <Field
        label={t('identity.accent.own')}
        hint={t('identity.accent.hint')}
        kind="code"
        autoCapitalize="none"
        placeholder={`\u200e${palettes.light.accent}`}
        style={{ writingDirection: 'ltr' }}
        value={value}
        error={error && t('identity.accent.wrong')}
        onChangeText={(typed) => onChangeText(isColour(`#${typed}`) ? `#${typed}` : typed.trim())}
      />
      <View aria-hidden className="flex-row gap-2">
        <Sample palette={light} label={t('identity.accent.light')} />
        <Sample palette={dark} label={t('identity.accent.dark')} />
      </View>
    </View>
  );
}

function Sample({ palette, label }: { palette: Palette; label: string }) {
  const { t } = useI18n();
  return (
    <View className="flex-1 gap-2 rounded-md border border-line p-3" style={{ backgroundColor: palette.ground }}>
      <View className="self-start rounded-full px-2.5 py-1" style={{ backgroundColor: palette['accent-soft'] }}>
        <Text variant="caption" style={{ color: palette.accent }}>
          {label}
        </Text>
      </View>
      <View className="rounded-md p-2" style={{ backgroundColor: palette.accent }}>
        <Text variant="label" center style={{ color: palette['on-accent'] }}>
          {t('common.continue')}
        </Text>
      </View>
    </View>
  );
}
