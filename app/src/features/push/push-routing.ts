import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { call } from '@/core/api';
import { refreshScreen } from '@/core/queries';
import { targetOf } from '@/features/notification';
import { push } from '@/platform/push';
import { useIsCovered } from '@/ui/cover';

import { offerPush } from './registration';

/** Ties pushes to screens. A tap waits for the start-up and the lock. */
export function PushRouting() {
  const path = usePathname();
  const isCovered = useIsCovered();

  const open = useEffectEvent((data: Record<string, unknown>) => {
    const target = targetOf(data) ?? '/notifications';
    if (target !== path) router.push(target);
    // Offline, it stays unread in the list.
    if (typeof data.id === 'string')
      void call('readNotification', { id: data.id }).then(refreshScreen, () => undefined);
  });
  useEffect(() => (isCovered ? undefined : push.watchTaps((data) => open(data))), [isCovered]);

  useEffect(() => {
    if (path === '/messages' || path === '/notifications') void offerPush('messages');
    // Only a thread shows what is new as it arrives.
    return push.hush((data) => data.type === 'message' && targetOf(data) === path);
  }, [path]);

  return null;
}
