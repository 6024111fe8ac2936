import { type ComponentRef, createContext, useCallback, useRef } from 'react';
import { type HostInstance, ScrollView, type ScrollViewProps } from 'react-native';

const margin = 16;

/** Scrolls a part of the nearest `Scroller` into view. */
export const RevealContext = createContext<((part: HostInstance) => void) | null>(null);

/** The scrolling body of a screen or a sheet. */
export function Scroller({ children, ...props }: ScrollViewProps) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  const reveal = useCallback((part: HostInstance) => {
    const view = scrollView.current;
    const content = view?.getInnerViewRef();
    if (!view || !content) return;
    view.getNativeScrollRef()?.measureInWindow((_left, top, _width, room) =>
      part.measureInWindow((_x, y, _across, height) => {
        if (y >= top && y + height <= top + room) return;
        part.measureLayout(content, (_, offset) => view.scrollTo({ y: Math.max(0, offset - margin), animated: false }));
      }),
    );
  }, []);

  return (
    <ScrollView ref={scrollView} tabIndex={0} keyboardShouldPersistTaps="handled" {...props}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
