import type { ReactNode } from 'react';
import { Linking, Platform, Text as Span } from 'react-native';

/** A link inside a text, opened outside the app. */
export function Link({ href, children }: { href: string; children: ReactNode }) {
  const opening =
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: () => void Linking.openURL(href).catch(console.warn) };
  return (
    <Span role="link" className="text-accent underline" {...opening}>
      {children}
    </Span>
  );
}
