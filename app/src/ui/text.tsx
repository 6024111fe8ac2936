import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { faces } from '@/platform/fonts';
import { startAlignment } from '@/platform/locale';

import { readsRightToLeft } from './characters';
import { useColors, useUiLocale } from './theme';
import { type ColorName, typeScale } from './tokens';

export type TextVariant = keyof typeof typeScale;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ColorName;
  center?: boolean;
  /** Someone wrote this, so it reads in its own direction. Pass a string to take the direction from that. */
  userText?: boolean | string;
}

const headingLevels: Partial<Record<TextVariant, number>> = { display: 1, title: 2, heading: 2 };

export function useTextStyle({ variant = 'body', tone = 'ink', center }: TextProps, writtenText = '') {
  const { isRtl } = useUiLocale();
  const { face, size, line, arabicLine } = typeScale[variant];
  const readsRtl = readsRightToLeft(writtenText) ?? isRtl;
  const start = startAlignment(isRtl);
  const end = start === 'left' ? 'right' : 'left';
  // Paragraphs follow their own direction. Names and titles stay beside their pictures.
  const side = variant === 'body' && readsRtl !== isRtl ? end : start;
  return {
    ...faces[face],
    color: useColors()[tone],
    fontSize: size,
    lineHeight: readsRtl ? arabicLine : line,
    textAlign: center ? 'center' : side,
    writingDirection: readsRtl ? 'rtl' : 'ltr',
  } as const;
}

export function Text({ variant = 'body', tone, center, userText, style, ...props }: TextProps) {
  const written = userText === true ? props.children : userText;
  const textStyle = useTextStyle({ variant, tone, center }, typeof written === 'string' ? written : undefined);
  const level = headingLevels[variant];
  const semantics = level && !props.role ? ({ role: 'heading', 'aria-level': level } as const) : undefined;
  return <NativeText {...semantics} {...props} style={[textStyle, style]} />;
}
