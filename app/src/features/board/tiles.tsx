import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '@/ui/theme';

export const useColumns = () => (useIsWide() ? 3 : 2);

export interface Row<Item> {
  id: string;
  items: [Item, ...Item[]];
}

/** Puts tiles that follow each other side by side, and leaves every other item a row of its own. */
export function rowsOf<Item extends { id: string }>(
  items: Item[] | undefined,
  columns: number,
  isTile: (item: Item) => boolean = () => true,
) {
  return items?.reduce<Row<Item>[]>((rows, item) => {
    const last = rows.at(-1)?.items;
    if (last && last.length < columns && isTile(last[0]) && isTile(item)) last.push(item);
    else rows.push({ id: item.id, items: [item] });
    return rows;
  }, []);
}

export function TileRow({ children }: { children: ReactNode[] }) {
  return (
    <View className="flex-row gap-3">
      {Array.from({ length: useColumns() }, (_, column) => (
        <View key={column} className="flex-1">
          {children[column]}
        </View>
      ))}
    </View>
  );
}
