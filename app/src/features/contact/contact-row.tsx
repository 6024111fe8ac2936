import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { Pressable, View } from 'react-native';

import type { Contact } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { openLink } from '@/core/links';
import { DueBadge } from '@/features/due';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

import { callLink, dialable } from './phone-links';
import { leftToRight } from './reach';

interface ContactRowProps {
  contact: Contact;
  /** Unless given, a tap opens the contact's own screen. */
  onPress?: () => void;
  isSelected?: boolean;
}

export function ContactRow({ contact, onPress, isSelected }: ContactRowProps) {
  const { t } = useI18n();
  const number = dialable(contact.phone);
  return (
    <Card flush className={cx('flex-row items-center pe-2', isSelected && 'border-accent')}>
      <Pressable
        role="button"
        aria-current={isSelected}
        onPress={() => (onPress ? onPress() : router.push(`/contacts/${contact.id}`))}
        className="flex-1 flex-row items-center gap-3 py-3 pe-1 ps-3.5 -outline-offset-4 active:opacity-60"
      >
        <Avatar name={contact.name} size={44} />
        <View className="flex-1 gap-1">
          <Text variant="label" userText>
            {contact.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Badge
              tone={contact.status === 'new' ? 'neutral' : 'accent'}
              label={t(`contact.status.${contact.status}`)}
            />
            {contact.nextContactAt ? (
              <DueBadge date={contact.nextContactAt} />
            ) : (
              contact.phone && (
                <Text variant="small" tone="muted">
                  {leftToRight(contact.phone)}
                </Text>
              )
            )}
          </View>
        </View>
      </Pressable>
      {number && (
        <IconButton
          icon={Phone}
          label={t('contact.callNamed', { name: contact.name })}
          onPress={() => openLink(callLink(number))}
        />
      )}
    </Card>
  );
}
