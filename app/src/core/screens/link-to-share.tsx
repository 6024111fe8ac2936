import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { copyText } from '@/platform/clipboard';
import { Button } from '@/ui/button';
import { QrCode } from '@/ui/qr-code';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { useI18n } from '../i18n';
import { openLink } from '../links';
import { useTeam } from '../session/me';

/** A link into the team, to scan, copy or send. */
export function LinkToShare({ url, children }: { url: string; children?: ReactNode }) {
  const { t } = useI18n();
  const message = `${t('team.invite.message', { team: useTeam()?.name ?? '' })}\n${url}`;

  async function copy() {
    if (await copyText(url)) showToast(t('team.invite.copied'));
    else showToast(t('team.invite.notCopied'), 'danger');
  }

  return (
    <View className="items-center gap-3">
      <View accessible role="img" aria-label={t('team.invite.qr')} className="overflow-hidden rounded-md">
        <QrCode text={url} size={200} />
      </View>
      {children}
      <Text selectable userText variant="caption" tone="muted" center className="max-w-full">
        {url}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button icon={Copy} label={t('team.invite.copy')} onPress={() => void copy()} />
        <Button
          kind="secondary"
          icon={MessageCircle}
          label="WhatsApp"
          onPress={() => openLink(`https://wa.me/?text=${encodeURIComponent(message)}`)}
        />
      </View>
    </View>
  );
}
