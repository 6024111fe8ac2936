import { type Href, router, useFocusEffect, useIsFocused, useSegments } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenFocus } from '@/platform/focus';
import { setWindowTitle } from '@/platform/presence';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { cx, useIsWide, useUiLocale } from '@/ui/theme';

import { refreshScreen } from '../queries';

const widths = { narrow: 'max-w-lg', column: 'max-w-2xl lg:max-w-3xl', wide: 'max-w-6xl' };

/** The most characters of a large title that fit on a phone, beside the header's buttons. */
const shortTitle = 12;

export interface FrameProps {
  title: string;
  /** Shows a Back button. It leads here when the screen was opened by its address. */
  back?: Href;
  /** Before the title. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** The second pane of a wide window, beside the screen's main part. */
  isPane?: boolean;
  footer?: ReactNode;
  width?: keyof typeof widths;
  children?: ReactNode;
}

export const columnOf = (width: FrameProps['width'] = 'column') => cx('w-full self-center px-4 lg:px-8', widths[width]);

/** What the shell adds to the header of each tab. */
export const TabActionContext = createContext<ReactNode>(null);

export const goBack = (otherwise: Href) => (router.canGoBack() ? router.back() : router.replace(otherwise));

/** Pull to refresh, on phones. A browser has its own. */
export function useRefreshControl() {
  const [isRefreshing, setIsRefreshing] = useState(false);
  function refresh() {
    setIsRefreshing(true);
    void refreshScreen().finally(() => setIsRefreshing(false));
  }
  return Platform.OS === 'web' ? undefined : <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />;
}

/** The header and footer of a screen, clear of the system's bars and the keyboard. */
export function Frame({ title, back, leading, actions, isPane, footer, width, children }: FrameProps) {
  const { words } = useUiLocale();
  const tabAction = use(TabActionContext);
  const isFocused = useIsFocused();
  const screen = useScreenFocus(isFocused);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isAboveTabs = (useSegments() as string[]).includes('(tabs)') && !isWide;
  useFocusEffect(useCallback(() => setWindowTitle(title), [title]));

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        ref={screen}
        role={isPane ? 'region' : 'main'}
        aria-label={isPane ? title : undefined}
        // In a browser, the keyboard could otherwise reach the tabs behind this one.
        {...{ inert: !isFocused }}
        className="flex-1 bg-ground"
        style={{
          paddingTop: insets.top,
          paddingBottom: isAboveTabs ? 0 : insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
        }}
      >
        <View className={cx(columnOf(width), 'min-h-16 flex-row items-center gap-1 py-2', isWide && 'mt-5')}>
          {back ? (
            <View className="-ms-2.5">
              <IconButton mirror icon={ArrowLeft} label={words.back} onPress={() => goBack(back)} />
            </View>
          ) : null}
          {leading ? <View className="me-2">{leading}</View> : null}
          <Text
            variant={isPane || (!isWide && (back || title.length > shortTitle)) ? 'title' : 'display'}
            maxFontSizeMultiplier={1.4}
            aria-level={isPane ? 2 : 1}
            userText
            numberOfLines={3}
            className="flex-1"
          >
            {title}
          </Text>
          {actions}
          {tabAction}
        </View>
        {children}
        {footer ? (
          <View className="border-t border-line bg-surface">
            <View className={cx(columnOf(width), 'gap-2 py-3')}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
