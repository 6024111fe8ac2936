import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { View } from 'react-native';

import type { Contact, Resource } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { ContactPicker, sendText } from '@/features/contact';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

import { useCopy } from './actions';
import { kindIcons } from './kinds';
import { fillIn } from './placeholder';

const channels = [
  { channel: 'whatsapp', icon: MessageCircle, kind: 'primary' },
  { channel: 'sms', icon: MessageSquare, kind: 'secondary' },
] as const;

/** A ready-made text. Once a contact is chosen, it holds their name and can be made more personal before it goes. */
export function TextCard({ resource: { title, text = '' } }: { resource: Resource }) {
  const { t } = useI18n();
  const copy = useCopy();
  const [isPicking, setIsPicking] = useState(false);
  const [message, setMessage] = useState<{ contact: Contact; text: string }>();

  function address(contact: Contact) {
    setIsPicking(false);
    setMessage({ contact, text: fillIn(text, contact.name) });
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <Icon icon={kindIcons.text} tone="accent" />
        <Text variant="label" userText className="flex-1">
          {title}
        </Text>
      </View>
      {message ? (
        <Field
          multiline
          rows={6}
          label={t('board.messageTo', { name: isolate(message.contact.name) })}
          value={message.text}
          onChangeText={(typed) => setMessage({ ...message, text: typed })}
        />
      ) : (
        <View className="rounded-md bg-ground p-3">
          <Text userText={fillIn(text)} selectable>
            {fillIn(text, isolate(`[${t('board.name')}]`))}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {message?.contact.phone
          ? channels.map(({ channel, ...look }) => (
              <Button
                key={channel}
                {...look}
                className="grow"
                label={t(`board.${channel}`)}
                onPress={() => sendText(message.contact, message.text, channel)}
              />
            ))
          : null}
        <Button
          kind="secondary"
          className="grow"
          icon={Copy}
          label={t('board.copy')}
          onPress={() => copy(message?.text ?? fillIn(text))}
        />
        {message ? (
          <Button kind="ghost" className="grow" label={t('common.close')} onPress={() => setMessage(undefined)} />
        ) : (
          <Button
            kind="secondary"
            className="grow"
            icon={Send}
            label={t('board.send')}
            onPress={() => setIsPicking(true)}
          />
        )}
      </View>
      {isPicking && <ContactPicker isOpen onClose={() => setIsPicking(false)} onPick={address} />}
    </Card>
  );
}
