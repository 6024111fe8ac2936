import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import { type ComponentProps, type ComponentRef, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { IconButton } from '@/ui/button';
import { Field } from '@/ui/field';
import { Markdown } from '@/ui/markdown';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';

import { applyMark, type Mark, type Selection } from './markdown-edits';

const tools = [
  { mark: 'heading', icon: Heading },
  { mark: 'list', icon: List },
  { mark: 'bold', icon: Bold },
  { mark: 'link', icon: Link },
] as const;

export function MarkdownField(field: Omit<ComponentProps<typeof Field>, 'label'>) {
  const { t } = useI18n();
  const [mode, setMode] = useState('write');
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const caret = useRef<Selection>(undefined);
  // Only a button places the caret: one that is always controlled jumps while typing on Android.
  const [placed, setPlaced] = useState<Selection>();
  const { value, onChangeText, error } = field;

  function press(mark: Mark) {
    const selection = caret.current ?? { start: value.length, end: value.length };
    const edit = applyMark(mark, value, selection, t('editor.mark.placeholder'));
    onChangeText?.(edit.text);
    caret.current = edit.selection;
    setPlaced(edit.selection);
    input.current?.focus();
  }

  return (
    <View className="gap-2">
      <Segmented
        value={mode}
        onChange={setMode}
        options={[
          { value: 'write', label: t('editor.write') },
          { value: 'preview', label: t('editor.preview') },
        ]}
      />
      {mode === 'preview' && !error ? (
        <View className="min-h-48 py-2">
          {value.trim() ? <Markdown text={value} /> : <Text tone="muted">{t('editor.preview.empty')}</Text>}
        </View>
      ) : (
        <>
          <View role="toolbar" className="flex-row">
            {tools.map(({ mark, icon }) => (
              <IconButton key={mark} icon={icon} label={t(`editor.mark.${mark}`)} onPress={() => press(mark)} />
            ))}
          </View>
          <Field
            {...field}
            ref={input}
            label={t('editor.body')}
            multiline
            rows={14}
            selection={placed}
            onSelectionChange={({ nativeEvent }) => {
              caret.current = nativeEvent.selection;
              setPlaced(undefined);
            }}
          />
        </>
      )}
    </View>
  );
}
