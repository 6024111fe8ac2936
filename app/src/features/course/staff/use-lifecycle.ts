import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { call } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useWrite } from '@/core/queries';
import { confirm } from '@/ui/confirm';
import { showToast } from '@/ui/toast';

import type { State } from './state-badge';

export type Kind = 'Course' | 'Lesson';

export interface Entry {
  id: string;
  title: string;
  state: State;
}

/** Publishing, hiding, removing and restoring, which courses and lessons share. */
export function useLifecycle(kind: Kind) {
  const { t } = useI18n();
  const move = useWrite(
    ({ verb, id }: { verb: 'publish' | 'unpublish' | 'restore'; id: string }) => call(`${verb}${kind}`, { id }),
    (_, { verb }) => showToast(t(`editor.${verb}.done`)),
  );
  const removal = useWrite(
    (id: string) => call(`remove${kind}`, { id }),
    ({ archived }) => showToast(t(archived ? 'editor.archived.done' : 'editor.deleted.done')),
  );

  /** The one step that follows from a state. */
  function stepFor({ id, state }: Entry) {
    const { verb, icon } = (
      {
        draft: { verb: 'publish', icon: Eye },
        published: { verb: 'unpublish', icon: EyeOff },
        archived: { verb: 'restore', icon: ArchiveRestore },
      } as const
    )[state];
    return { label: t(`editor.${verb}`), icon, onPress: () => move.mutate({ verb, id }) };
  }

  async function remove({ id, title }: Entry) {
    const isSure = await confirm({
      title: t('editor.remove.title', { title: isolate(title) }),
      message: t('editor.remove.message'),
      action: t('editor.remove'),
      danger: true,
    });
    if (isSure) removal.mutate(id);
  }

  function menuFor(entry: Entry) {
    const removeItem = { label: t('editor.remove'), icon: Archive, danger: true, onPress: () => void remove(entry) };
    return entry.state === 'archived' ? [stepFor(entry)] : [stepFor(entry), removeItem];
  }

  return { stepFor, menuFor, isBusy: move.isPending };
}
