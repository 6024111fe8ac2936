import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { Linking, Platform, View } from 'react-native';

import { call, type TopicSwitch } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, useRead, useWrite } from '@/core/queries';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { namedTopics, phoneStateAtom, syncPhone } from './registration';
import { SwitchRow } from './switch-row';

/** What is pushed to a person's phones. It is absent until the server has said that it sends any. */
export function PushSettings() {
  const { t } = useI18n();
  const settings = useRead('getPushSettings', {}).data;
  if (!settings?.available) return null;
  return (
    <Card flush className="pb-2">
      <View className="gap-3 p-4 pb-2">
        <Text variant="heading">{t('push.title')}</Text>
        <ThisPhone />
      </View>
      {namedTopics(settings.topics).map(({ topic, on }) => (
        <Setting key={topic} name={topic} isOn={on} />
      ))}
      <View className="mx-4 my-2 border-t border-line" />
      <Setting name="preview" isOn={settings.preview} />
    </Card>
  );
}

function ThisPhone() {
  const { t } = useI18n();
  const state = useAtomValue(phoneStateAtom);
  if (Platform.OS === 'web') {
    return (
      <Text variant="small" tone="muted">
        {t('push.onPhones')}
      </Text>
    );
  }
  if (state === 'granted' || state === 'unsupported') return null;
  const action = {
    unasked: { label: t('push.turnOn'), onPress: () => void syncPhone(true) },
    denied: { label: t('calendar.openSettings'), onPress: () => void Linking.openSettings() },
    failed: { label: t('common.retry'), onPress: () => void syncPhone() },
  }[state];
  return <Notice text={t(`push.${state}`)} action={action} />;
}

/** Answers at once, and falls back to what the server holds. */
function Setting({ name, isOn }: { name: TopicSwitch['topic'] | 'preview'; isOn: boolean }) {
  const { t } = useI18n();
  const [wanted, setWanted] = useState<boolean>();
  const write = useWrite((on: boolean) =>
    name === 'preview' ? call('setPushPreview', { body: { on } }) : call('setPushTopic', { topic: name, body: { on } }),
  );
  return (
    <SwitchRow
      title={t(name === 'preview' ? 'push.preview' : `push.topic.${name}`)}
      subtitle={name === 'preview' ? t('push.preview.explained') : undefined}
      isOn={wanted ?? isOn}
      disabled={!useIsOnline()}
      onChange={(on) => {
        setWanted(on);
        write.mutate(on, { onSettled: () => setWanted(undefined) });
      }}
    />
  );
}
