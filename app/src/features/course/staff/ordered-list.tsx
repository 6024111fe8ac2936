import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { call } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useIsOnline, useWrite } from '@/core/queries';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { StateBadge } from './state-badge';
import { type Entry, useLifecycle } from './use-lifecycle';

interface Props<Item> {
  items: Item[];
  /** The course whose lessons these are. Without it, they are courses. */
  courseId?: string;
  leading: (item: Item, index: number) => ReactNode;
  describe: (item: Item) => string;
}

/** Courses or lessons in their order, with the archived ones apart. */
export function OrderedList<Item extends Entry>({ items, courseId, leading, describe }: Props<Item>) {
  const { t } = useI18n();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const { menuFor } = useLifecycle(courseId ? 'Lesson' : 'Course');
  // The server deals the named rows' own places out again, so a swap leaves a colleague's other moves alone.
  const swap = useWrite((ids: string[]) =>
    courseId ? call('reorderLessons', { id: courseId, body: { ids } }) : call('reorderCourses', { body: { ids } }),
  );
  const active = items.filter(({ state }) => state !== 'archived');
  const archived = items.filter(({ state }) => state === 'archived');

  const movesOf = (index: number) =>
    [
      { label: t('editor.moveUp'), icon: ArrowUp, first: active[index], second: active[index - 1] },
      { label: t('editor.moveDown'), icon: ArrowDown, first: active[index + 1], second: active[index] },
    ].map(({ first, second, ...move }) => ({
      ...move,
      disabled: !first || !second || swap.isPending || !isOnline,
      onPress: () => first && second && swap.mutate([first.id, second.id]),
    }));

  function renderRow(item: Item, index: number) {
    const isActive = item.state !== 'archived';
    const moves = isActive ? movesOf(index) : [];
    return (
      <View
        key={item.id}
        role="listitem"
        className={cx('flex-row items-center pe-1', index > 0 && 'border-t border-line')}
      >
        <Pressable
          role="link"
          className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
          onPress={() => router.push(courseId ? `/staff/lessons/${item.id}` : `/staff/courses/${item.id}`)}
        >
          {isActive && leading(item, index)}
          <View className="flex-1 items-start gap-1">
            <Text variant="label" userText numberOfLines={2}>
              {item.title}
            </Text>
            <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <StateBadge state={item.state} />
              <Text variant="small" tone="muted" className="shrink">
                {describe(item)}
              </Text>
            </View>
          </View>
        </Pressable>
        {isWide && moves.map((move) => <IconButton key={move.label} {...move} />)}
        <Menu
          label={t('editor.actionsFor', { title: isolate(item.title) })}
          items={[...moves.filter(({ disabled }) => !isWide && !disabled), ...menuFor(item)]}
        />
      </View>
    );
  }

  const renderCard = (rows: Item[]) => (
    <Card flush>
      <View role="list">{rows.map(renderRow)}</View>
    </Card>
  );

  return (
    <>
      {active.length > 0 && renderCard(active)}
      {archived.length > 0 && (
        <>
          <Text variant="heading" tone="muted">
            {t('editor.archive')}
          </Text>
          {renderCard(archived)}
        </>
      )}
    </>
  );
}
