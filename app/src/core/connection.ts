import { focusManager, onlineManager } from '@tanstack/react-query';

import { watchConnection } from '@/platform/presence';
import { serverUrl } from '@/platform/server';

// The app is online while the device has a network and that network leads to the server.

/** How long a probe waits, and the pause between two while offline. */
export const probeMs = 5000;

let hasNetwork = true;
let isSilent = false;
let isProbing = false;
let answers = 0;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

const publish = () => onlineManager.setOnline(hasNetwork && !isSilent);

export function noteAnswer() {
  answers++;
  isSilent = false;
  clearTimeout(nextProbe);
  publish();
}

async function isServerThere() {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), probeMs);
  try {
    // The text tells the server from a hotel network's sign-in page.
    return (await (await fetch(`${serverUrl}/healthz`, { signal: timeout.signal })).text()).trim() === 'ok';
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** After a request that failed or is slow, finds out whether it alone is at fault. If not, the app goes offline. */
export function checkConnection() {
  if (isProbing || !hasNetwork) return;
  isProbing = true;
  clearTimeout(nextProbe);
  const answersBefore = answers;
  void isServerThere().then((isThere) => {
    isProbing = false;
    if (isThere || answers !== answersBefore) return noteAnswer();
    isSilent = true;
    publish();
    nextProbe = setTimeout(() => focusManager.isFocused() && checkConnection(), probeMs);
  });
}

focusManager.subscribe((isFocused) => isFocused && isSilent && checkConnection());

onlineManager.setEventListener(() =>
  watchConnection((isConnected) => {
    hasNetwork = isConnected;
    publish();
    if (isSilent) checkConnection();
  }),
);
