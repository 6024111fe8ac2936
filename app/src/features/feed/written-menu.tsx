import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { call, type Comment, type Post } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useWrite } from '@/core/queries';
import { useMe } from '@/core/session/me';
import { useSafetyActions } from '@/features/moderation';
import { confirm } from '@/ui/confirm';
import { Menu, type MenuItem } from '@/ui/menu';

interface WrittenMenuProps {
  kind: 'post' | 'comment';
  item: Post | Comment;
  onEdit: () => void;
  onGone?: () => void;
  first?: MenuItem[];
}

export function WrittenMenu({ kind, item: { id, author }, onEdit, onGone, first = [] }: WrittenMenuProps) {
  const { t } = useI18n();
  const safety = useSafetyActions();
  const removal = useWrite(() => call(kind === 'post' ? 'deletePost' : 'deleteComment', { id }), onGone);

  async function remove() {
    const question = { title: t(`feed.${kind}.delete`), message: t(`feed.${kind}.deleteEffect`) };
    if (await confirm({ ...question, action: t('common.delete'), danger: true })) removal.mutate();
  }

  const mine: MenuItem[] = [
    { label: t('common.edit'), icon: Pencil, onPress: onEdit },
    { label: t('common.delete'), icon: Trash, onPress: () => void remove(), danger: true },
  ];
  const items = useMe()?.id === author.id ? mine : safety({ kind, id, author, onGone });
  return <Menu label={t(`feed.${kind}.menu`)} items={[...first, ...items]} />;
}
