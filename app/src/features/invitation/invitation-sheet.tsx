import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { View } from 'react-native';

import { call, type Invitation, limits } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { useIsOnline, useWrite } from '@/core/queries';
import { LinkToShare } from '@/core/screens/link-to-share';
import { Submit } from '@/core/screens/submit';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { InvitationFacts } from './invitation-facts';

export function InvitationSheet({ invitation, onClose }: { invitation: Invitation; onClose: () => void }) {
  const { t } = useI18n();
  const [isRenewing, setIsRenewing] = useState(false);
  return (
    <Sheet isOpen title={t('invitation.one')} onClose={onClose}>
      <InvitationFacts invitation={invitation} />
      {isRenewing ? (
        <Renewal invitation={invitation} onDone={() => setIsRenewing(false)} />
      ) : (
        <Actions invitation={invitation} onRenew={() => setIsRenewing(true)} />
      )}
    </Sheet>
  );
}

function Actions({
  invitation: { id, displayName, isExpired },
  onRenew,
}: {
  invitation: Invitation;
  onRenew: () => void;
}) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const name = isolate(displayName);
  const link = useWrite(() => call('showInvitationLink', { id }));
  const revoking = useWrite(async () => {
    const title = t('invitation.revoke');
    if (await confirm({ title, message: t('invitation.revoke.effect', { name }), action: title, danger: true }))
      await call('revokeInvitation', { id });
  });
  return (
    <View className="gap-2">
      {link.data ? (
        <View className="gap-3 pb-2">
          <LinkToShare url={link.data.url} />
          <Text variant="small" tone="muted" center>
            {t('invitation.personal', { name })}
          </Text>
        </View>
      ) : (
        !isExpired && (
          <Button
            icon={QrCode}
            label={t('invitation.show')}
            busy={link.isPending}
            disabled={!isOnline}
            onPress={link.mutate}
          />
        )
      )}
      <Button
        kind={isExpired ? 'primary' : 'secondary'}
        icon={RefreshCw}
        label={t('invitation.renew')}
        onPress={onRenew}
      />
      <Button kind="danger" label={t('invitation.revoke')} disabled={!isOnline} onPress={revoking.mutate} />
    </View>
  );
}

function Renewal({ invitation: { id, email }, onDone }: { invitation: Invitation; onDone: () => void }) {
  const { t } = useI18n();
  const form = useForm({
    initial: { email },
    limits: limits.RenewalInput,
    async submit(body) {
      await call('renewInvitation', { id, body });
      onDone();
      showToast(t('invitation.renewed'));
    },
  });
  return (
    <>
      <Field
        label={t('auth.email')}
        kind="email"
        hint={t('invitation.renew.hint')}
        {...form.field('email')}
        limit={undefined}
      />
      <Submit form={form} label={t('invitation.renew')} />
      <Button kind="ghost" label={t('common.cancel')} onPress={onDone} />
    </>
  );
}
