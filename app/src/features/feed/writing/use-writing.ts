import { type ComponentRef, useRef } from 'react';
import type { TextInput } from 'react-native';

import { hasCode, type Mention } from '@/core/api';
import { useForm } from '@/core/form';

import { mentionsIn } from '../mentions';

export interface Words {
  text: string;
  mentions: Mention[];
}

interface Options<Values extends Words> extends Omit<Parameters<typeof useForm<Values>>[0], 'submit'> {
  submit: (body: { text: string; mentionIds: string[]; sendAnyway: boolean }, values: Values) => Promise<unknown>;
}

/** The form of a post or a comment: its text, whom it mentions, and the word list's warning. */
export function useWriting<Values extends Words>({ submit, ...options }: Options<Values>) {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const insists = useRef(false);
  const form = useForm<Values>({
    ...options,
    submit(values) {
      const mentionIds = mentionsIn(values.text, values.mentions).map(({ id }) => id);
      return submit({ text: values.text, mentionIds, sendAnyway: insists.current }, values);
    },
  });

  function send(anyway: boolean) {
    insists.current = anyway;
    form.send();
  }

  return {
    ...form,
    input,
    setText: (text: string) => form.set('text', text),
    setMentions: (mentions: Mention[]) => form.set('mentions', mentions),
    textLimit: options.limits?.text?.max,
    isWarned: hasCode(form.failure, 'watched_words'),
    send: () => send(false),
    sendAnyway: () => send(true),
  };
}

export type Writing = Omit<ReturnType<typeof useWriting<Words>>, 'set' | 'field'>;
