import type * as native from './presence';

function watch(target: EventTarget, events: string[], report: () => void) {
  const watching = new AbortController();
  for (const event of events) target.addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}

export const watchConnection: typeof native.watchConnection = (listener) =>
  watch(window, ['online', 'offline'], () => listener(navigator.onLine));

export const watchForeground: typeof native.watchForeground = (listener) =>
  watch(document, ['visibilitychange'], () => listener(!document.hidden));

export const setWindowTitle: typeof native.setWindowTitle = (title) => {
  document.title = title;
};

export const guardAgainstClosing: typeof native.guardAgainstClosing = () => {
  const ask = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
