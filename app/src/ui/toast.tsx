import { atom, getDefaultStore, useAtom, useAtomValue } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { cx } from './theme';

type Tone = 'accent' | 'danger';

const shownForMs = { brief: 3500, long: 8000 };
const store = getDefaultStore();
const toastAtom = atom<{ text: string; tone: Tone; action?: Action } | null>(null);
// A sheet covers the app's host, so it brings its own, and the newest host shows the toast.
const hostsAtom = atom<string[]>([]);
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(text: string, tone: Tone = 'accent', action?: Action) {
  store.set(toastAtom, { text, tone, action });
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(timer);
  timer = setTimeout(
    () => store.set(toastAtom, null),
    action || tone === 'danger' ? shownForMs.long : shownForMs.brief,
  );
}

// The browser knows box-none only from a style sheet.
const styles = StyleSheet.create({ host: { pointerEvents: 'box-none' } });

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
    <View role="status" className="absolute inset-x-4 items-center" style={[styles.host, { top: top + 12 }]}>
      {toast && hosts.at(-1) === id && (
        <View
          style={{ pointerEvents: toast.action ? 'auto' : 'none' }}
          className={cx(
            'max-w-full flex-row items-center gap-2.5 rounded-lg px-4 py-3',
            toast.tone === 'danger' ? 'bg-danger' : 'bg-ink',
          )}
        >
          <Icon icon={toast.tone === 'danger' ? CircleAlert : CircleCheck} tone="ground" />
          <Text variant="label" tone="ground" className="shrink">
            {toast.text}
          </Text>
          {toast.action && (
            <Pressable
              role="button"
              onPress={() => {
                store.set(toastAtom, null);
                toast.action?.onPress();
              }}
              className="-my-3 -me-2 min-h-11 justify-center px-2 active:opacity-70"
            >
              <Text variant="label" tone="ground" className="underline">
                {toast.action.label}
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}
