import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { type Action, IconButton } from './button';
import { Icon, type IconType } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';

export interface MenuItem extends Action {
  icon?: IconType;
  danger?: boolean;
}

export function Menu({ label, items }: { label: string; items: readonly MenuItem[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = useRef<MenuItem>(undefined);

  function runChosen() {
    chosen.current?.onPress();
    chosen.current = undefined;
  }

  function choose(item: MenuItem) {
    chosen.current = item;
    setIsOpen(false);
    // Until this sheet has gone, iOS presents nothing new and a browser has not given the focus back.
    if (Platform.OS === 'android') runChosen();
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={label} onPress={() => setIsOpen(true)} />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)} onGone={runChosen}>
        <View className="-mx-2">
          {items.map((item) => (
            <Pressable
              key={item.label}
              role="button"
              onPress={() => choose(item)}
              className="min-h-12 flex-row items-center gap-3 rounded-md px-2 py-2 hover:bg-ground active:bg-sunken"
            >
              {item.icon && <Icon icon={item.icon} tone={item.danger ? 'danger' : 'muted'} />}
              <Text variant="label" tone={item.danger ? 'danger' : 'ink'} className="flex-1">
                {item.label}
              </Text>
            </Pressable>
          ))}
        </View>
      </Sheet>
    </>
  );
}
