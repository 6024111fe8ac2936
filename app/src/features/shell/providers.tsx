import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { palettesAtom } from '@/core/accent';
import { queryClient } from '@/core/cache';
import { useI18n } from '@/core/i18n';
import { useColourVariables, useIsDark } from '@/platform/colours';
import { directionProps } from '@/platform/locale';
import { ColorsContext, type UiLocale, UiLocaleContext, useColors } from '@/ui/theme';

export function Providers({ children }: { children: ReactNode }) {
  // Asked here alone, so that every text changes with the ground behind it.
  const scheme = useIsDark() ? 'dark' : 'light';
  return (
    <ColorsContext value={useAtomValue(palettesAtom)[scheme]}>
      <Themed>{children}</Themed>
    </ColorsContext>
  );
}

function Themed({ children }: { children: ReactNode }) {
  const { t, format, isRtl } = useI18n();
  const colors = useColors();
  const colourVariables = useColourVariables(colors);
  const { ground } = colors;
  const theme = useMemo(() => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } }), [ground]);
  const uiLocale = useMemo<UiLocale>(
    () => ({
      isRtl,
      formatNumber: format.number,
      formatPercent: format.percent,
      words: {
        back: t('common.back'),
        close: t('common.close'),
        clear: t('common.clear'),
        cancel: t('common.cancel'),
        retry: t('common.retry'),
        loading: t('common.loading'),
        showMore: t('common.showMore'),
        showPassword: t('common.showPassword'),
        hidePassword: t('common.hidePassword'),
      },
    }),
    [t, format, isRtl],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <UiLocaleContext value={uiLocale}>
        <LocaleProvider direction={isRtl ? 'rtl' : 'ltr'}>
          <ThemeProvider value={theme}>
            <View {...directionProps(isRtl)} className="flex-1 bg-ground" style={colourVariables}>
              {children}
            </View>
          </ThemeProvider>
        </LocaleProvider>
      </UiLocaleContext>
    </QueryClientProvider>
  );
}
