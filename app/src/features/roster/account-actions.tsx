import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import History from 'lucide-react-native/icons/history';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Network from 'lucide-react-native/icons/network';
import Shield from 'lucide-react-native/icons/shield';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';

import { type AccountDetails, call } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { useRead, useWrite } from '@/core/queries';
import { useMe } from '@/core/session/me';
import type { MessageKey } from '@/locales';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import type { IconType } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';

import { HandOverForm, ResetCodeForm } from './owner-forms';
import { SponsorForm } from './sponsor-form';
import { SuspensionForm, useStatusChange } from './suspension';

const forms = {
  'sponsor.change': SponsorForm,
  'action.suspend': SuspensionForm,
  'resetCode.title': ResetCodeForm,
  'handOver.title': HandOverForm,
};

/** Everything that the reader may do about one person. */
export function AccountActions({ account }: { account: AccountDetails }) {
  const { t } = useI18n();
  const me = useMe();
  const { id, status } = account;
  const [isStaff, isApproved] = [account.role === 'staff', status === 'approved'];
  const asOwner = me?.isOwner === true && me.id !== id;
  const issuesCodes = useRead('getRecovery', {}, { enabled: asOwner }).data?.byMail === false;
  const changeStatus = useStatusChange(id);
  const [opened, setOpened] = useState<keyof typeof forms>();
  const acting = useWrite(
    (act: () => Promise<unknown>) => act(),
    () => showToast(t('common.saved')),
  );

  const withForm = (icon: IconType, title: keyof typeof forms) => (
    <ListRow icon={icon} title={t(title)} onPress={() => setOpened(title)} />
  );

  function withQuestion(icon: IconType, title: MessageKey, effect: MessageKey, act: () => Promise<unknown>) {
    const question = { title: t(title), message: t(effect, { name: isolate(account.displayName) }), action: t(title) };
    return (
      <ListRow
        icon={icon}
        title={t(title)}
        onPress={() => void confirm(question).then((isSure) => isSure && acting.mutate(act))}
      />
    );
  }

  const setRole = () => call('setRole', { id, body: { role: isStaff ? 'member' : 'staff' } });
  const Form = opened && forms[opened];
  const close = () => setOpened(undefined);
  return (
    <>
      <Card flush className="py-1.5">
        {(status === 'pending' || status === 'rejected') &&
          withQuestion(UserCheck, 'roster.approve', 'roster.approve.effect', () => call('approveMember', { id }))}
        {status === 'suspended' &&
          withQuestion(UserCheck, 'action.reinstate', 'roster.approve.effect', () => changeStatus('reinstate'))}
        {withForm(Network, 'sponsor.change')}
        {asOwner && isApproved && !isStaff && withQuestion(Shield, 'roster.promote', 'roster.promote.effect', setRole)}
        {asOwner && isStaff && withQuestion(Shield, 'roster.demote', 'roster.demote.effect', setRole)}
        {asOwner && issuesCodes && withForm(LifeBuoy, 'resetCode.title')}
        {(asOwner || !isStaff) &&
          account.signIns > 0 &&
          withQuestion(LogOut, 'roster.signOut', 'roster.signOut.effect', () => call('endSignIns', { id }))}
        {isApproved && !isStaff && withForm(Ban, 'action.suspend')}
        {asOwner && isApproved && withForm(Crown, 'handOver.title')}
        <ListRow
          icon={History}
          title={t('roster.history')}
          onPress={() => router.push(`/staff/audit?memberId=${id}`)}
        />
      </Card>
      {Form && (
        <Sheet isOpen title={t(opened)} onClose={close}>
          <Form account={account} onDone={close} />
        </Sheet>
      )}
    </>
  );
}
