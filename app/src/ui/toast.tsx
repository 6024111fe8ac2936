import { atom, getDefaultStore, useAtom, useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { Text } from './text';
import { cx } from './theme';

type Tone = 'accent' | 'danger';

const shownForMs = { accent: 3500, danger: 7000 };
const store = getDefaultStore();
const toastAtom = atom<{ text: string; tone: Tone } | null>(null);
// A sheet covers the app's host, so it brings its own, and the newest host shows the toast.
const hostsAtom = atom<string[]>([]);
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(text: string, tone: Tone = 'accent') {
  store.set(toastAtom, { text, tone });
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(timer);
  timer = setTimeout(() => store.set(toastAtom, null), shownForMs[tone]);
}

export function ToastHost() {
  const id = useId();
  const toast = useAtomValue(toastAtom);
  const [hosts, setHosts] = useAtom(hostsAtom);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    setHosts((others) => [...others, id]);
    return () => setHosts((all) => all.filter((host) => host !== id));
  }, [id, setHosts]);

  return (
    <View role="status" className="absolute inset-x-4 items-center" style={{ top: top + 12, pointerEvents: 'none' }}>
      {toast && hosts.at(-1) === id && (
        <View
          className={cx(
            'max-w-full flex-row items-center gap-2.5 rounded-lg px-4 py-3',
            toast.tone === 'danger' ? 'bg-danger' : 'bg-ink',
          )}
        >
          <Icon icon={toast.tone === 'danger' ? CircleAlert : CircleCheck} tone="ground" />
          <Text variant="label" tone="ground" className="shrink">
            {toast.text}
          </Text>
        </View>
      )}
    </View>
  );
}
