import { focusManager, onlineManager } from '@tanstack/react-query';

import { call } from '../api';
import { currentAccessToken } from '../session/session';
import { catchUp, messageReads, notificationReads, threadReads } from './catch-up';
import { type LiveEvent, openSocket } from './socket';

const pollMs = 30_000;
// An event is lost when its server dies right after the commit, so even a live app asks now and then.
const pollsBetweenLiveChecks = 10;
const firstRetryMs = 1000;

const channels = new Set<string>();
let socket: ReturnType<typeof openSocket> | undefined;

/** Hears of a conversation until the returned function is called. */
export function watchChannel(channel: string) {
  channels.add(channel);
  socket?.send({ subscribe: channel });
  return () => {
    channels.delete(channel);
    socket?.send({ unsubscribe: channel });
  };
}

/** Keeps a socket open, and polls while there is none, until the returned function is called. */
export function stayLive() {
  let state: 'waiting' | 'connecting' | 'live' | 'stopped' = 'waiting';
  let failures = 0;
  let polls = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function onEvent({ channel, event }: LiveEvent) {
    if (channel?.startsWith('conv:')) void catchUp(threadReads);
    else if (event.startsWith('message.')) void catchUp(messageReads);
    else if (event.startsWith('notification.')) void catchUp(notificationReads);
    else if (event === 'subscribed') {
      state = 'live';
      failures = 0;
      for (const watched of channels) socket?.send({ subscribe: watched });
      void catchUp();
    }
  }

  function onEnd() {
    socket = undefined;
    if (state === 'stopped') return;
    state = 'waiting';
    // The chance spreads out a whole team that lost the server at the same moment.
    retry = setTimeout(connect, Math.min(pollMs, firstRetryMs * 2 ** failures++) * (0.5 + Math.random() / 2));
  }

  function connect() {
    if (state !== 'waiting') return;
    state = 'connecting';
    clearTimeout(retry);
    // A refused socket doesn't say why. A request renews an expired token, and notices an ended sign-in.
    Promise.resolve(failures > 0 && call('getBadges', {}))
      .then(currentAccessToken)
      .then((token) => {
        if (state === 'connecting') socket = openSocket(token, { onEvent, onEnd });
      })
      .catch(onEnd);
  }

  const poll = setInterval(() => {
    if (focusManager.isFocused() && (state !== 'live' || ++polls % pollsBetweenLiveChecks === 0)) void catchUp();
  }, pollMs);
  const unsubscribers = [
    focusManager.subscribe((isFocused) => isFocused && connect()),
    onlineManager.subscribe((isOnline) => (isOnline ? connect() : socket?.end())),
  ];
  connect();

  return () => {
    state = 'stopped';
    clearInterval(poll);
    clearTimeout(retry);
    for (const unsubscribe of unsubscribers) unsubscribe();
    socket?.end();
  };
}
