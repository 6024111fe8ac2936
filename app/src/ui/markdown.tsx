import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { type ReactNode, useMemo } from 'react';
import { Text as Span, View } from 'react-native';

import { faces } from '@/platform/fonts';

import { readsRightToLeft } from './characters';
import { Link } from './link';
import { Text } from './text';
import { cx, useUiLocale } from './theme';

const isSafeLink = (href: string) => /^(https:\/\/|mailto:)/i.test(href);

/** Nothing is read as HTML, and a picture is only a link: showing it would tell its host who is reading. */
function inline(tokens: Token[]): ReactNode[] {
  return (tokens as MarkedToken[]).map((token, key) => {
    switch (token.type) {
      case 'strong':
        return (
          <Span key={key} style={faces.strong}>
            {inline(token.tokens)}
          </Span>
        );
      case 'em':
        return (
          <Span key={key} className="italic">
            {inline(token.tokens)}
          </Span>
        );
      case 'del':
        return (
          <Span key={key} className="line-through">
            {inline(token.tokens)}
          </Span>
        );
      case 'codespan':
        return (
          <Span key={key} className="bg-sunken">
            {token.text}
          </Span>
        );
      case 'link':
      case 'image': {
        const label = token.text ? inline(token.tokens) : token.href;
        return isSafeLink(token.href) ? (
          <Link key={key} href={token.href}>
            {label}
          </Link>
        ) : (
          label
        );
      }
      case 'br':
        return '\n';
      case 'text':
      case 'escape':
        return token.text;
      default:
        return token.raw;
    }
  });
}

/** The row class that starts on the side where this text starts. */
function useRowFor(text: string) {
  const { isRtl } = useUiLocale();
  return (readsRightToLeft(text) ?? isRtl) === isRtl ? 'flex-row' : 'flex-row-reverse';
}

function List({ list }: { list: Tokens.List }) {
  const { formatNumber } = useUiLocale();
  const row = useRowFor(list.raw);
  function markerOf(item: Tokens.ListItem, index: number) {
    if (item.task) return item.checked ? '☑' : '☐';
    return list.ordered ? `${formatNumber(Number(list.start) + index)}.` : '•';
  }
  return (
    <View role="list" className="gap-1.5">
      {list.items.map((item, index) => (
        <View key={index} role="listitem" className={cx(row, 'gap-2')}>
          <Text tone="accent" center userText={list.raw} className="min-w-5">
            {markerOf(item, index)}
          </Text>
          <View className="flex-1 gap-1.5">{blocks(item.tokens)}</View>
        </View>
      ))}
    </View>
  );
}

function Table({ table }: { table: Tokens.Table }) {
  const row = useRowFor(table.raw);
  return (
    <View role="table" className="overflow-hidden rounded-md border border-line">
      {[table.header, ...table.rows].map((cells, index) => (
        <View key={index} role="row" className={cx(row, index ? 'border-t border-line' : 'bg-sunken')}>
          {cells.map((cell, column) => (
            <Text key={column} role={index ? 'cell' : 'columnheader'} userText={table.raw} className="flex-1 p-2">
              {inline(cell.tokens)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

function Block({ token }: { token: MarkedToken }) {
  const row = useRowFor(token.raw);
  switch (token.type) {
    case 'space':
    case 'def':
    case 'checkbox':
      return null;
    case 'heading':
      return (
        <View className={cx(row, 'pt-2')}>
          <Text variant={token.depth <= 2 ? 'title' : 'heading'} userText={token.text} className="shrink">
            {inline(token.tokens)}
          </Text>
        </View>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text selectable userText={token.text}>
          {token.tokens ? inline(token.tokens) : token.text}
        </Text>
      );
    case 'list':
      return <List list={token} />;
    case 'table':
      return <Table table={token} />;
    case 'blockquote':
      return <View className="gap-2 rounded-md bg-accent-soft p-4">{blocks(token.tokens)}</View>;
    case 'code':
      return (
        <Text selectable userText className="rounded-md bg-sunken p-3">
          {token.text}
        </Text>
      );
    case 'hr':
      return <View className="my-2 h-px bg-line" />;
    default:
      return <Text userText>{token.raw.trim()}</Text>;
  }
}

const blocks = (tokens: Token[]) => (tokens as MarkedToken[]).map((token, key) => <Block key={key} token={token} />);

export function Markdown({ text }: { text: string }) {
  const content = useMemo(() => blocks(Lexer.lex(text, { gfm: true, breaks: true })), [text]);
  return <View className="gap-3">{content}</View>;
}
