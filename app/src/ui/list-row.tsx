import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconType } from './icon';
import { Text } from './text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconType;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      {icon && (
        <View className="h-9 w-9 items-center justify-center rounded-md bg-accent-soft">
          <Icon icon={icon} tone="accent" />
        </View>
      )}
      <View className="flex-1">
        <Text variant="label" userText>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="muted" userText>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? <View className="flex-row items-center">{trailing}</View> : null}
    </>
  );
  const row = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';
  if (!onPress) return <View className={row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${row} -outline-offset-2 hover:bg-ground active:bg-sunken`}
    >
      {content}
      {!trailing && <Icon icon={ChevronRight} size={18} tone="outline" mirror />}
    </Pressable>
  );
}
