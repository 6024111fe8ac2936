import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { limits, type Mention } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { queryFor } from '@/core/queries';
import { useMe } from '@/core/session/me';
import { Avatar } from '@/ui/avatar';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';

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
  const hint = isFull ? t('feed.mentionLimit', { max: maxMentions }) : t('feed.mentionHint');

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
        hint={typed === undefined ? hint : undefined}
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
    ...queryFor('listMembers', { q: q.trim() || undefined, limit: 8 }),
    placeholderData: keepPreviousData,
  });
  const people = data?.items.filter(({ id }) => id !== me?.id) ?? [];
  // One row, so that it fits between the field and the keyboard.
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerClassName="min-h-11 gap-2">
      {people.map(({ id, displayName: name = '', avatarUrl }) => (
        <Pressable
          key={id}
          role="button"
          onPress={() => onChoose({ id, name })}
          className="flex-row items-center gap-2 rounded-full border border-outline bg-surface pe-4 ps-1.5 -outline-offset-2 hover:bg-ground active:bg-sunken"
        >
          <Avatar name={name} url={avatarUrl} size={32} />
          <Text variant="label" userText>
            {name}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
