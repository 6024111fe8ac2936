import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { call } from '@/core/api';
import { refreshScreen } from '@/core/queries';
import { targetOf } from '@/features/notification';
import { push } from '@/platform/push';

import { offerPush } from './registration';

/** Ties pushes to screens. It is mounted with the members' screens, so a tap waits for the start-up and the lock. */
export function PushRouting() {
  const path = usePathname();

  const open = useEffectEvent((data: Record<string, unknown>) => {
    const target = targetOf(data) ?? '/notifications';
    if (target !== path) router.push(target);
    // Offline, it stays unread in the list.
    if (typeof data.id === 'string')
      void call('readNotification', { id: data.id }).then(refreshScreen, () => undefined);
  });
  useEffect(() => push.watchTaps((data) => open(data)), []);

  useEffect(() => {
    if (path === '/messages' || path === '/notifications') void offerPush('messages');
    // Only a thread shows what is new as it arrives.
    return push.hush((data) => data.type === 'message' && targetOf(data) === path);
  }, [path]);

  return null;
}
