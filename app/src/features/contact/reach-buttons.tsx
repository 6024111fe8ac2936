import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';

import type { Contact } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { openLink } from '@/core/links';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { callLink, dialable, loadNumberingPlans } from './phone-links';
import { sendText } from './reach';

/** A browser opens a window only right after a tap, which leaves no time to fetch these then. */
export function useNumberingPlans() {
  useEffect(() => void loadNumberingPlans().catch(() => undefined), []);
}

export function ReachButtons({ contact }: { contact: Contact }) {
  const { t } = useI18n();
  useNumberingPlans();
  const number = dialable(contact.phone);
  if (!number) return null;
  const ways = [
    { icon: Phone, label: t('contact.call'), onPress: () => openLink(callLink(number)) },
    { icon: MessageSquareText, label: t('contact.sms'), onPress: () => sendText(contact, '', 'sms') },
    { icon: MessageCircle, label: t('contact.whatsapp'), onPress: () => sendText(contact, '', 'whatsapp') },
  ];
  return (
    <View className="flex-row gap-2">
      {ways.map(({ icon, label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={onPress}
          className="flex-1 items-center gap-1 rounded-md bg-accent-soft px-1 py-3 hover:opacity-80 active:opacity-60"
        >
          <Icon icon={icon} size={22} tone="accent" />
          <Text variant="small" tone="accent" center>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
