import { find } from 'linkifyjs';
import type { ReactNode } from 'react';

import { Link } from './link';
import { Text, type TextProps } from './text';

/** Makes the web and mail addresses in a text tappable. For use inside a `Text`. */
export function withLinks(text: string) {
  const parts: ReactNode[] = [];
  let read = 0;
  for (const { start, end, href, value } of find(text, { defaultProtocol: 'https' })) {
    if (!/^(https?:\/\/|mailto:)/i.test(href)) continue;
    parts.push(
      text.slice(read, start),
      // An address reads left to right, also inside Arabic.
      <Link key={start} href={href}>{`\u2066${value}\u2069`}</Link>,
    );
    read = end;
  }
  return [...parts, text.slice(read)];
}

/** What a member wrote, in its own direction and with tappable links. */
export function LinkedText({ text, ...props }: { text: string } & Omit<TextProps, 'children'>) {
  return (
    <Text selectable userText={text} {...props}>
      {withLinks(text)}
    </Text>
  );
}
