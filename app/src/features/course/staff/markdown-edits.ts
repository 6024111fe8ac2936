export interface Selection {
  start: number;
  end: number;
}

export type Mark = 'heading' | 'list' | 'bold' | 'link';

/** Applies a toolbar button. Gives the new text, and what to select so that typing goes on in the right place. */
export function applyMark(mark: Mark, text: string, selection: Selection, placeholder: string) {
  // Markdown ignores marks that touch a space on their inner side, and a double click selects one.
  const selected = text.slice(selection.start, selection.end);
  const inner = selected.trim();
  const start = inner ? selection.start + selected.indexOf(inner) : Math.min(selection.end, text.length);
  const end = start + inner.length;
  const words = inner || placeholder;

  const replace = (from: number, to: number, before: string, chosen: string, after = '') => ({
    text: text.slice(0, from) + before + chosen + after + text.slice(to),
    selection: { start: from + before.length, end: from + before.length + chosen.length },
  });

  if (mark === 'link') return replace(start, end, `[${words}](`, 'https://', ')');
  if (mark === 'bold') {
    const isBold = text.slice(0, start).endsWith('**') && text.startsWith('**', end);
    return isBold ? replace(start - 2, end + 2, '', inner) : replace(start, end, '**', words, '**');
  }

  const prefix = mark === 'heading' ? '## ' : '- ';
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const to = `${text}\n`.indexOf('\n', end);
  if (from === to) return replace(from, to, prefix, placeholder);
  const lines = text.slice(from, to).split('\n');
  const isMarked = lines.every((line) => !line || line.startsWith(prefix));
  const changed = lines.map((line) => line && (isMarked ? '' : prefix) + line.replace(/^(#{1,6}|-) /, ''));
  return replace(from, to, changed.join('\n'), '');
}
