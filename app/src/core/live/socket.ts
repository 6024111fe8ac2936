import { serverUrl } from '@/platform/server';

export interface LiveEvent {
  channel?: string;
  event: string;
}

// The server sends something at least every 25 s.
const silenceMs = 60_000;

interface Listeners {
  onEvent: (event: LiveEvent) => void;
  /** Called once, however the socket ends. */
  onEnd: () => void;
}

/** One socket, from its opening to its end. */
export function openSocket(accessToken: string, { onEvent, onEnd }: Listeners) {
  const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`, ['ttc', `bearer.${accessToken}`]);
  let watchdog = setTimeout(end, silenceMs);

  function end() {
    clearTimeout(watchdog);
    socket.onmessage = socket.onclose = null;
    socket.close();
    onEnd();
  }

  socket.onclose = end;
  socket.onmessage = ({ data }) => {
    clearTimeout(watchdog);
    watchdog = setTimeout(end, silenceMs);
    onEvent(JSON.parse(String(data)) as LiveEvent);
  };

  return {
    end,
    send(request: { subscribe: string } | { unsubscribe: string }) {
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(request));
    },
  };
}
