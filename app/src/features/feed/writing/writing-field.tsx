import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { limits, type Mention } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { queryFor } from '@/core/queries';
import { useMe } from '@/core/session/me';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list-row';

import { caretAfter, mentionsIn, nameBeingTyped } from '../mentions';
import type { Writing } from './use-writing';

const maxMentions = limits.NewPost.mentionIds.max;

interface WritingFieldProps {
  writing: Writing;
  label: string;
  rows: number;
  autoFocus?: boolean;
}

/** A text field that offers members after an @. */
export function WritingField({ writing, ...field }: WritingFieldProps) {
  const { t } = useI18n();
  const { input, values } = writing;
  const { text } = values;
  const [caret, setCaret] = useState(0);
  const mentions = mentionsIn(text, values.mentions);
  const isFull = mentions.length >= maxMentions;
  const typed = isFull ? undefined : nameBeingTyped(text, caret, mentions);

  function change(next: string) {
    setCaret(caretAfter(text, next));
    writing.setText(next);
  }

  function mention(person: Mention, start: number) {
    writing.setText(`${text.slice(0, start)}${person.name} ${text.slice(caret).replace(/^ /, '')}`);
    writing.setMentions([...mentions.filter(({ id }) => id !== person.id), person]);
    setCaret(0);
    input.current?.focus();
  }

  return (
    <View className="gap-2">
      <Field
        {...field}
        ref={input}
        multiline
        value={text}
        onChangeText={change}
        error={writing.errorOf('text')}
        hint={isFull ? t('feed.mentionLimit', { max: maxMentions }) : t('feed.mentionHint')}
        limit={writing.textLimit}
        readOnly={writing.isSending}
      />
      {typed !== undefined && <Suggestions q={typed} onChoose={(person) => mention(person, caret - typed.length)} />}
    </View>
  );
}

function Suggestions({ q, onChoose }: { q: string; onChoose: (person: Mention) => void }) {
  const me = useMe();
  const { data } = useQuery({
    ...queryFor('listMembers', { q: q.trim() || undefined, limit: 4 }),
    placeholderData: keepPreviousData,
  });
  const people = data?.items.filter(({ id }) => id !== me?.id) ?? [];
  if (people.length === 0) return null;
  return (
    <Card flush>
      {people.map(({ id, displayName: name = '', avatarUrl }) => (
        <ListRow
          key={id}
          title={name}
          leading={<Avatar name={name} url={avatarUrl} size={32} />}
          onPress={() => onChoose({ id, name })}
        />
      ))}
    </Card>
  );
}
