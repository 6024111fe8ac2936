import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from './button';
import { Icon } from './icon';
import { useTextStyle } from './text';
import { useColors, useUiLocale } from './theme';

const pauseMs = 250;
const maxLength = 100;

interface SearchFieldProps {
  label: string;
  /** Called once typing pauses, with undefined for an empty field. */
  onSearch: (query: string | undefined) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, onSearch, autoFocus }: SearchFieldProps) {
  const { words } = useUiLocale();
  const colors = useColors();
  const [typed, setTyped] = useState('');
  const textStyle = useTextStyle({ variant: 'body' }, typed);
  const search = useEffectEvent(onSearch);
  const query = typed.trim() || undefined;

  useEffect(() => {
    const timer = setTimeout(() => search(query), query ? pauseMs : 0);
    return () => clearTimeout(timer);
  }, [query]);

  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={typed}
        onChangeText={setTyped}
        maxLength={maxLength}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 rounded-md border border-outline bg-surface px-11 py-2"
        style={[textStyle, { fontSize: 16 }]}
      />
      <View className="pointer-events-none absolute start-3.5">
        <Icon icon={Search} tone="muted" />
      </View>
      {typed ? (
        <View className="absolute end-0.5">
          <IconButton icon={X} label={words.clear} onPress={() => setTyped('')} />
        </View>
      ) : null}
    </View>
  );
}
