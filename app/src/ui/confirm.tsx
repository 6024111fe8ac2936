import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { Alert, Platform, View } from 'react-native';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';
import { useUiLocale } from './theme';

interface Question {
  title: string;
  message?: string;
  action: string;
  danger?: boolean;
}

const store = getDefaultStore();
const questionAtom = atom<(Question & { resolve: (isConfirmed: boolean) => void }) | null>(null);

function answer(isConfirmed: boolean) {
  store.get(questionAtom)?.resolve(isConfirmed);
  store.set(questionAtom, null);
}

export const withdrawQuestion = () => answer(false);

export function confirm(question: Question) {
  withdrawQuestion();
  return new Promise<boolean>((resolve) => store.set(questionAtom, { ...question, resolve }));
}

export function ConfirmHost() {
  const question = useAtomValue(questionAtom);
  const { cancel } = useUiLocale().words;
  // Only the system's alert can appear over an open sheet on iOS.
  const usesAlert = Platform.OS === 'ios';

  useEffect(() => {
    if (!question || !usesAlert) return;
    Alert.alert(question.title, question.message, [
      { text: cancel, style: 'cancel', onPress: () => answer(false) },
      { text: question.action, style: question.danger ? 'destructive' : 'default', onPress: () => answer(true) },
    ]);
  }, [question, cancel, usesAlert]);

  if (!question || usesAlert) return null;
  return (
    <Sheet isOpen title={question.title} onClose={() => answer(false)}>
      {question.message ? <Text tone="muted">{question.message}</Text> : null}
      <View className="gap-2">
        <Button kind={question.danger ? 'danger' : 'primary'} label={question.action} onPress={() => answer(true)} />
        <Button kind="ghost" label={cancel} onPress={() => answer(false)} />
      </View>
    </Sheet>
  );
}
