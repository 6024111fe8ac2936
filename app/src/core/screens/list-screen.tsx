import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/ui/button';
import { Scroller } from '@/ui/scroller';
import { cx, useIsWide, useUiLocale } from '@/ui/theme';

import { columnOf, Frame, type FrameProps, useRefreshControl } from './frame';
import { type Query, ReadState } from './loaded';

interface ListScreenProps<Item> extends Omit<FrameProps, 'children'> {
  header?: ReactNode;
  pages: Query<Item[]> & { loadMore?: () => void };
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  /** The second pane of a wide window. */
  detail?: ReactNode;
}

const keyOf = (item: object, index: number) => ('id' in item ? String(item.id) : String(index));

export function ListScreen<Item extends object>({
  header,
  pages,
  renderItem,
  empty,
  detail,
  ...frame
}: ListScreenProps<Item>) {
  const { words } = useUiLocale();
  const hasPanes = useIsWide() && Boolean(detail);
  const width = hasPanes ? 'wide' : frame.width;
  const column = hasPanes ? 'pe-4' : columnOf(width);

  return (
    <Frame {...frame} width={width}>
      <View className={cx('flex-1 flex-row', hasPanes && columnOf(width))}>
        <View className={hasPanes ? 'w-2/5' : 'flex-1'}>
          {/* In a browser, FlashList forgets its place on Back and leaves rows out of reading order. */}
          <FlatList
            tabIndex={0}
            data={pages.data}
            keyExtractor={keyOf}
            renderItem={({ item }) => <View className={cx(column, 'pb-3')}>{renderItem(item)}</View>}
            initialNumToRender={15}
            windowSize={9}
            keyboardShouldPersistTaps="handled"
            refreshControl={useRefreshControl()}
            onEndReached={pages.error ? undefined : pages.loadMore}
            ListHeaderComponent={
              <View className={cx(column, 'gap-4 pt-1', header ? 'pb-4' : 'pb-2')}>
                {header}
                <ReadState query={pages} />
                {pages.data?.length === 0 && empty}
              </View>
            }
            ListFooterComponent={
              <View className={cx(column, 'pb-6')}>
                {pages.loadMore && <Button kind="ghost" label={words.showMore} onPress={pages.loadMore} />}
              </View>
            }
          />
        </View>
        {hasPanes && (
          <Scroller className="flex-1" contentContainerClassName="gap-4 px-1 pb-8 pt-1">
            {detail}
          </Scroller>
        )}
      </View>
    </Frame>
  );
}
