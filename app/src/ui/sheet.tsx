import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { directionProps } from '@/platform/locale';

import { IconButton } from './button';
import { useIsCovered } from './cover';
import { useEntrance } from './motion';
import { Scroller } from './scroller';
import { Text } from './text';
import { cx, useIsWide, useUiLocale } from './theme';
import { ToastHost } from './toast';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called on iOS and the web once the sheet has left the screen. */
  onGone?: () => void;
  children?: ReactNode;
}

function Rising({ children }: { children: ReactNode }) {
  const move = useEntrance(180);
  return (
    <Animated.View style={{ width: '100%', maxWidth: 512, maxHeight: '92%', transform: [{ translateY: move(40, 0) }] }}>
      {children}
    </Animated.View>
  );
}

/** Rises from the bottom of a phone, and is a centred dialog on a laptop. */
export function Sheet({ title, isOpen, onClose, onGone, children }: SheetProps) {
  const { isRtl, words } = useUiLocale();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isOpen && !isCovered}
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          {...directionProps(isRtl)}
          className={cx('flex-1 items-center', isWide ? 'justify-center' : 'justify-end')}
          style={{ paddingTop: insets.top }}
        >
          <View
            aria-hidden
            className="absolute inset-0 bg-scrim"
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          <Rising>
            <View
              className={cx('shrink bg-surface', isWide ? 'rounded-xl' : 'rounded-t-xl')}
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-2 pe-2 ps-5 pt-3">
                <Text variant="title" className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label={words.close} onPress={onClose} />
              </View>
              <Scroller contentContainerClassName="gap-4 px-5 pb-5 pt-2">{children}</Scroller>
            </View>
          </Rising>
          <ToastHost />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
