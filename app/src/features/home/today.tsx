import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Home } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { ContactRow } from '@/features/contact';
import { TaskRow } from '@/features/task';
import { AttentionRow, useCoaching } from '@/features/team';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

function Group({ title, more, href, children }: { title: string; more: string; href: Href; children: ReactNode }) {
  return (
    <View role="group" aria-label={title} className="gap-2">
      <View className="-my-2 -me-4 flex-row flex-wrap items-center justify-between">
        <Text variant="label" tone="muted">
          {title}
        </Text>
        <Button kind="ghost" label={more} onPress={() => router.navigate(href)} />
      </View>
      {children}
    </View>
  );
}

export function Today({ home: { tasks, contacts, attention } }: { home: Home }) {
  const { t } = useI18n();
  const coaching = useCoaching();
  return (
    <View className="gap-3">
      <Text variant="title">{t('home.today')}</Text>
      <Group title={t('shell.tasks')} more={t('home.openTasks', { count: tasks.openCount })} href="/tasks">
        {tasks.items.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {tasks.items.length === 0 && (
          <Card>
            <Text variant="small" tone="muted">
              {t('home.noOpenTask')}
            </Text>
          </Card>
        )}
      </Group>
      {contacts.items.length > 0 && (
        <Group title={t('home.contactsDue')} more={t('home.seeAll')} href="/contacts?show=due">
          {contacts.items.map((contact) => (
            <ContactRow key={contact.id} contact={contact} />
          ))}
        </Group>
      )}
      {attention.items.length > 0 && (
        <Group title={t('home.needMe')} more={t('home.seeAll')} href="/team">
          {attention.items.map((person) => (
            <AttentionRow key={person.id} person={person} coaching={coaching} />
          ))}
        </Group>
      )}
      {coaching.sheets}
    </View>
  );
}
