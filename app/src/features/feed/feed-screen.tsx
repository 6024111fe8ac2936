import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { FlatList, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import type { Post } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { columnOf, Frame, useRefreshControl } from '@/core/screens/frame';
import { ReadState } from '@/core/screens/loaded';
import { useMe } from '@/core/session/me';
import { CommunityTabs } from '@/features/community';
import { MonthLeaders } from '@/features/points';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { PostCard } from './post-card';
import { useFeed } from './use-feed';
import { PostSheet } from './writing/post-sheet';

const topZone = 120;

const renderPost = ({ item }: { item: Post }) => (
  <View className="pb-3">
    <PostCard post={item} />
  </View>
);

export function FeedScreen() {
  const { t } = useI18n();
  const isWide = useIsWide();
  const hasRoomForPen = useWindowDimensions().width >= 360;
  const list = useRef<FlatList<Post>>(null);
  const [search, setSearch] = useState<{ q?: string }>();
  const [isWriting, setIsWriting] = useState(false);
  const { pages, newCount, setIsAtTop, catchUp } = useFeed(search?.q);
  const toTop = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const write = () => setIsWriting(true);

  function showLatest() {
    catchUp();
    toTop();
  }

  function toggleSearch() {
    setSearch(search ? undefined : {});
    toTop();
  }

  const empty = search?.q ? (
    <EmptyState icon={Search} text={t('feed.noResult')} />
  ) : (
    <EmptyState icon={MessagesSquare} text={t('feed.empty')} action={{ label: t('feed.write'), onPress: write }} />
  );
  const actions = (
    <>
      <IconButton
        icon={search ? X : Search}
        label={t(search ? 'feed.endSearch' : 'feed.search')}
        onPress={toggleSearch}
      />
      {hasRoomForPen && <IconButton icon={SquarePen} label={t('feed.new')} onPress={write} />}
    </>
  );

  return (
    <Frame title={t('shell.community')} width="wide" actions={actions}>
      <View className={cx(columnOf('wide'), 'flex-1 flex-row gap-6')}>
        <View className="flex-1">
          {/* In a browser, FlashList measures its rows as empty while a post is open, and loses the reader's place. */}
          <FlatList
            ref={list}
            data={pages.data}
            keyExtractor={({ id }) => id}
            renderItem={renderPost}
            windowSize={9}
            scrollEventThrottle={50}
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            refreshControl={useRefreshControl()}
            onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < topZone)}
            onEndReached={pages.error ? undefined : pages.loadMore}
            onEndReachedThreshold={1}
            ListHeaderComponent={
              <View className="gap-3 pb-3 pt-1">
                <CommunityTabs current="feed" />
                {search ? (
                  <SearchField autoFocus label={t('feed.search')} onSearch={(q) => setSearch({ q })} />
                ) : (
                  <Invitation onPress={write} />
                )}
                <ReadState query={pages} />
                {pages.data?.length === 0 && empty}
              </View>
            }
            ListFooterComponent={
              <View className="pb-6">
                {pages.loadMore && <Button kind="ghost" label={t('common.showMore')} onPress={pages.loadMore} />}
              </View>
            }
          />
          <View role="status" className="absolute inset-x-0 top-16 items-center" style={{ pointerEvents: 'box-none' }}>
            {newCount > 0 && <NewPostsHint count={newCount} onPress={showLatest} />}
          </View>
        </View>
        {isWide && (
          <ScrollView className="w-1/3 grow-0" contentContainerClassName="pb-6 pt-1">
            <MonthLeaders />
          </ScrollView>
        )}
      </View>
      <PostSheet
        isOpen={isWriting}
        onClose={() => setIsWriting(false)}
        onSent={() => {
          setSearch(undefined);
          showLatest();
        }}
      />
    </Frame>
  );
}

function Invitation({ onPress }: { onPress: () => void }) {
  const { t } = useI18n();
  const me = useMe();
  return (
    <Card flush onPress={onPress} className="flex-row items-center gap-3 px-4 py-2.5">
      <Avatar name={me?.displayName ?? ''} url={me?.avatarUrl} />
      <Text tone="muted" className="flex-1">
        {t('feed.invitation')}
      </Text>
    </Card>
  );
}

function NewPostsHint({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useI18n();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 rounded-full bg-accent px-4 active:opacity-80"
    >
      <Icon icon={ArrowUp} size={18} tone="on-accent" />
      <Text variant="label" tone="on-accent">
        {t('feed.newPosts', { count })}
      </Text>
    </Pressable>
  );
}
