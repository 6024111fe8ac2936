import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { directionProps } from '@/platform/locale';
import { CachedImage } from '@/platform/picture';

import { IconButton } from './button';
import { useIsCovered } from './cover';
import { Text } from './text';
import { useUiLocale } from './theme';
import { ToastHost } from './toast';

interface PictureViewerProps {
  /** It is closed while there is none. */
  url: string | undefined;
  label: string;
  onClose: () => void;
  /** Buttons for the top bar. */
  actions?: ReactNode;
}

/** A picture on the whole screen. A tap enlarges it, to be scrolled around. */
export function PictureViewer({ url, label, onClose, actions }: PictureViewerProps) {
  const { isRtl, words } = useUiLocale();
  const insets = useSafeAreaInsets();
  if (useIsCovered() || !url) return null;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <View
        {...directionProps(isRtl)}
        className="flex-1 bg-ground"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="min-h-14 flex-row items-center gap-2 px-2">
          <IconButton icon={X} label={words.close} onPress={onClose} />
          <Text variant="label" userText numberOfLines={1} className="flex-1">
            {label}
          </Text>
          {actions}
        </View>
        <Enlargeable url={url} label={label} />
        <ToastHost />
      </View>
    </Modal>
  );
}

function Enlargeable({ url, label }: { url: string; label: string }) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [isEnlarged, setIsEnlarged] = useState(false);
  const side = 2 * Math.min(room.width, room.height);
  const size = isEnlarged ? { width: Math.max(room.width, side), height: Math.max(room.height, side) } : room;
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <ScrollView>
        <ScrollView horizontal>
          <Pressable
            role="button"
            aria-label={label}
            aria-expanded={isEnlarged}
            onPress={() => setIsEnlarged(!isEnlarged)}
            style={{ width: size.width, height: size.height }}
          >
            <CachedImage url={url} label={label} fit="contain" />
          </Pressable>
        </ScrollView>
      </ScrollView>
    </View>
  );
}
