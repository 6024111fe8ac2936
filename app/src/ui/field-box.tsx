import { type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import { type HostInstance, View } from 'react-native';

import { RevealContext } from './scroller';
import { Text } from './text';

interface FieldBoxProps {
  error?: string;
  hint?: string;
  /** The id of the error or hint, for the control's `aria-describedby`. */
  noteId?: string;
  /** Called when this is the first field that a refused save marks. */
  onReveal?: () => void;
  className?: string;
  children: ReactNode;
}

let isTurnTaken = false;

/** A refusal marks all its fields in one render, whose effects run from top to bottom. */
function isFirstMarked() {
  if (isTurnTaken) return false;
  isTurnTaken = true;
  void Promise.resolve().then(() => (isTurnTaken = false));
  return true;
}

/** A control with its error or hint. It comes into view when it turns wrong. */
export function FieldBox({ error, hint, noteId, onReveal, className = 'gap-1.5', children }: FieldBoxProps) {
  const box = useRef<HostInstance>(null);
  const reveal = use(RevealContext);
  const isWrong = Boolean(error);
  const note = error ?? hint;

  const show = useEffectEvent(() => {
    onReveal?.();
    if (box.current) reveal?.(box.current);
  });
  useEffect(() => {
    if (isWrong && isFirstMarked()) show();
  }, [isWrong]);

  return (
    <View ref={box} collapsable={false} className={className}>
      {children}
      {note ? (
        <Text id={noteId} role={isWrong ? 'alert' : undefined} variant="small" tone={isWrong ? 'danger' : 'muted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
