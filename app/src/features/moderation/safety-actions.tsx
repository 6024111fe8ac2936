import { atom, useAtom, useSetAtom } from 'jotai';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Shield from 'lucide-react-native/icons/shield';

import { call, type Person } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useWrite } from '@/core/queries';
import { useMe } from '@/core/session/me';
import { useNameOf } from '@/features/community';
import { confirm } from '@/ui/confirm';
import type { MenuItem } from '@/ui/menu';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';

import { DecisionForm } from './decision-form';
import { ReportForm } from './report-form';
import type { Target } from './target';

// One sheet for the whole app, since the row that opened it may vanish under it.
const openSheetAtom = atom<{ sheet: 'report' | 'moderate'; target: Target } | null>(null);

export function useBlocking() {
  const { t } = useI18n();
  const nameOf = useNameOf();
  const blocking = useWrite(
    ({ person }: { person: Person; onGone?: () => void }) => call('block', { id: person.id }),
    (_, { person, onGone }) => {
      onGone?.();
      showToast(t('safety.blocked', { name: isolate(nameOf(person)) }));
    },
  );
  const unblocking = useWrite((person: Person) => call('unblock', { id: person.id }));

  async function block(person: Person, onGone?: () => void) {
    const title = t('safety.block.question', { name: isolate(nameOf(person)) });
    if (await confirm({ title, message: t('safety.block.effect'), action: t('safety.block'), danger: true }))
      blocking.mutate({ person, onGone });
  }
  return { block: (person: Person, onGone?: () => void) => void block(person, onGone), unblock: unblocking.mutate };
}

export function useSafetyItems() {
  const { t } = useI18n();
  const open = useSetAtom(openSheetAtom);
  const { block } = useBlocking();
  return {
    report: (target: Target): MenuItem => ({
      label: t('safety.report'),
      icon: Flag,
      onPress: () => open({ sheet: 'report', target }),
    }),
    moderate: (target: Target): MenuItem => ({
      label: t('safety.moderate'),
      icon: Shield,
      onPress: () => open({ sheet: 'moderate', target }),
    }),
    block: (person: Person, onGone?: () => void): MenuItem => ({
      label: t('safety.block'),
      icon: Ban,
      danger: true,
      onPress: () => block(person, onGone),
    }),
  };
}

/** Gives the menu items for someone else's item: Report, Block, and Moderate for staff. */
export function useSafetyActions() {
  const me = useMe();
  const { report, moderate, block } = useSafetyItems();
  return (target: Target) =>
    target.author.id === me?.id
      ? []
      : [report(target), block(target.author, target.onGone), ...(me?.role === 'staff' ? [moderate(target)] : [])];
}

export function SafetySheets() {
  const { t } = useI18n();
  const [opened, setOpened] = useAtom(openSheetAtom);
  if (!opened) return null;
  const { sheet, target } = opened;
  const close = () => setOpened(null);

  function finish(isGone: boolean) {
    close();
    if (isGone) target.onGone?.();
  }

  return (
    <Sheet isOpen title={t(`safety.${sheet}`)} onClose={close}>
      {sheet === 'report' ? (
        <ReportForm target={target} onSent={() => finish(true)} />
      ) : (
        <DecisionForm target={target} onDecided={finish} />
      )}
    </Sheet>
  );
}
