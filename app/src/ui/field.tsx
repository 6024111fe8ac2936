import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentRef, type Ref, useId, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { IconButton } from './button';
import { countCharacters } from './characters';
import { FieldBox } from './field-box';
import { Text, useTextStyle } from './text';
import { cx, useColors, useUiLocale } from './theme';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const keyboards = {
  text: {},
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  'new-password': { ...verbatim, autoComplete: 'new-password' },
  number: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

type Input = ComponentRef<typeof TextInput>;

interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter near the limit. Longer text is never cut off. */
  limit?: number;
  onSubmit?: () => void;
  rows?: number;
  kind?: keyof typeof keyboards;
  ref?: Ref<Input>;
}

export function Field({
  label,
  error,
  hint,
  limit,
  onSubmit,
  rows = 4,
  kind = 'text',
  className,
  ref,
  ...input
}: FieldProps) {
  const { words, formatNumber } = useUiLocale();
  const colors = useColors();
  const noteId = useId();
  const textInput = useRef<Input>(null);
  useImperativeHandle<Input | null, Input | null>(ref, () => textInput.current, []);
  const [isRevealed, setIsRevealed] = useState(false);
  const textStyle = useTextStyle({ variant: kind === 'text' ? 'body' : 'label' }, input.value);
  const isPassword = kind.endsWith('password');
  const length = limit ? countCharacters(input.value) : 0;

  return (
    <FieldBox
      error={error}
      hint={hint}
      noteId={noteId}
      onReveal={() => textInput.current?.focus()}
      className={cx('gap-1.5', className)}
    >
      <View className="flex-row items-end justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {limit !== undefined && length > limit * 0.8 && (
          <Text variant="caption" tone={length > limit ? 'danger' : 'muted'}>
            {`${formatNumber(length)}/${formatNumber(limit)}`}
          </Text>
        )}
      </View>
      <View className="justify-center">
        <TextInput
          ref={textInput}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={(error ?? hint) ? noteId : undefined}
          placeholderTextColor={colors.muted}
          secureTextEntry={isPassword && !isRevealed}
          onSubmitEditing={input.multiline ? undefined : () => onSubmit?.()}
          {...keyboards[kind]}
          {...input}
          className={cx('rounded-md border bg-surface px-3.5 py-2', error ? 'border-danger' : 'border-outline')}
          style={[
            textStyle,
            // Under 16, Safari zooms in on focus.
            { fontSize: 16, minHeight: input.multiline ? rows * 24 + 18 : 48 },
            input.multiline && { textAlignVertical: 'top' },
            isPassword && { paddingEnd: 48 },
            input.style,
          ]}
        />
        {isPassword && (
          <View className="absolute end-0.5">
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? words.hidePassword : words.showPassword}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </FieldBox>
  );
}
