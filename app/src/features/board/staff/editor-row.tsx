import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { isolate, useI18n } from '@/core/i18n';
import { useIsOnline, useWrite } from '@/core/queries';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { ListRow } from '@/ui/list-row';
import { Menu, type MenuItem } from '@/ui/menu';
import { Picture } from '@/ui/picture';
import { useIsWide } from '@/ui/theme';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'icon' | 'onPress'> {
  id: string;
  pictureUrl?: string;
  siblings: { id: string }[];
  menu: MenuItem[];
  /** Gives the named rows each other's places. */
  reorder: (ids: string[]) => Promise<unknown>;
  remove: () => Promise<unknown>;
  removalEffect: string;
}

/** A folder or a resource in its editor. */
export function EditorRow({ id, pictureUrl, siblings, menu, reorder, remove, removalEffect, icon, ...row }: Props) {
  const { t } = useI18n();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const swap = useWrite(reorder);
  const removal = useWrite(remove);
  const title = isolate(row.title);
  const index = siblings.findIndex((sibling) => sibling.id === id);
  const moves = [
    { label: t('editor.moveUp'), icon: ArrowUp, ids: [id, siblings[index - 1]?.id] },
    { label: t('editor.moveDown'), icon: ArrowDown, ids: [siblings[index + 1]?.id, id] },
  ].map(({ ids: [first, second], ...move }) => ({
    ...move,
    disabled: !first || !second || swap.isPending || !isOnline,
    onPress: () => first && second && swap.mutate([first, second]),
  }));

  async function askToRemove() {
    const question = { title: t('board.deleteTitle', { title }), message: removalEffect, action: t('common.delete') };
    if (await confirm({ ...question, danger: true })) removal.mutate();
  }

  return (
    <Card flush className="flex-row items-center pe-1">
      <View className="flex-1">
        <ListRow
          {...row}
          icon={pictureUrl ? undefined : icon}
          leading={pictureUrl ? <Picture url={pictureUrl} className="h-9 w-9 rounded-md" /> : undefined}
          trailing={<View />}
        />
      </View>
      {isWide && moves.map((move) => <IconButton key={move.label} {...move} />)}
      <Menu
        label={t('editor.actionsFor', { title })}
        items={[
          ...menu,
          ...moves.filter(({ disabled }) => !isWide && !disabled),
          { label: t('common.delete'), icon: Trash, danger: true, onPress: () => void askToRemove() },
        ]}
      />
    </Card>
  );
}
