import { View } from 'react-native';

import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';

/** A member's words, quoted. Links in them stay plain text. */
export function Snapshot({ label, text, imageUrl }: { label: string; text: string; imageUrl?: string }) {
  return (
    <View className="gap-2 rounded-md bg-sunken p-3.5">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text selectable userText>
        {text}
      </Text>
      {imageUrl ? <Picture url={imageUrl} label={label} fit="contain" className="h-56 rounded-md" /> : null}
    </View>
  );
}
