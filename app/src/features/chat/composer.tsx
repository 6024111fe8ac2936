import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { Pressable, Text as Span, TextInput, type TextInputKeyPressEvent, View } from 'react-native';

import { limits } from '@/core/api';
import { useDraft } from '@/core/drafts';
import { useI18n } from '@/core/i18n';
import { useIsOnline } from '@/core/queries';
import { countCharacters } from '@/ui/characters';
import { Icon } from '@/ui/icon';
import { Text, useTextStyle } from '@/ui/text';
import { cx, useColors, useIsWide } from '@/ui/theme';

const { max } = limits.MessageInput.text;
const box = 'max-h-36 min-h-11 px-4 py-2.5';

export function Composer({ conversationId, onSend }: { conversationId: string; onSend: (text: string) => void }) {
  const { t, format } = useI18n();
  const colors = useColors();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const draft = useDraft<string>(`message/${conversationId}`);
  const text = draft.value ?? '';
  const textStyle = [useTextStyle({}, text), { fontSize: 16 }];
  const length = countCharacters(text);
  const canSend = isOnline && length > 0 && length <= max;

  function send() {
    if (!canSend) return;
    onSend(text.trim());
    draft.discard();
  }

  // At a laptop's keyboard, Enter sends and Shift-Enter breaks the line.
  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (!isWide || key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      <View className="flex-row items-end gap-2">
        <View className="flex-1 rounded-[22px] border border-outline bg-surface">
          {/* An unseen copy of the text makes the field grow with it, on every platform. */}
          <Span aria-hidden className={cx(box, 'overflow-hidden opacity-0')} style={textStyle}>{`${text}\u200b`}</Span>
          <TextInput
            multiline
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            placeholderTextColor={colors.muted}
            value={text}
            onChangeText={(typed) => draft.update(() => typed)}
            onKeyPress={onKeyPress}
            className={cx(box, 'absolute inset-0 rounded-[22px]')}
            style={[textStyle, { textAlignVertical: 'top' }]}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t('chat.send')}
          disabled={!canSend}
          onPress={send}
          className={cx(
            'h-[46px] w-[46px] items-center justify-center rounded-full bg-accent',
            canSend ? 'active:opacity-70' : 'opacity-40',
          )}
        >
          <Icon icon={SendHorizontal} tone="on-accent" mirror />
        </Pressable>
      </View>
      {length > max * 0.8 && (
        <Text variant="caption" tone={length > max ? 'danger' : 'muted'} className="self-end">
          {`${format.number(length)}/${format.number(max)}`}
        </Text>
      )}
      {!isOnline && (
        <Text role="status" variant="small" tone="muted" center>
          {t('common.offline')}
        </Text>
      )}
    </>
  );
}
