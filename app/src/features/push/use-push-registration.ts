import { useEffect } from 'react';

import type { Me } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline } from '@/core/queries';
import { watchForeground } from '@/platform/presence';

import { offerPush, syncPhone } from './registration';

/** Keeps this phone registered, and Android's channels in the person's language. */
export function usePushRegistration(me: Me | undefined) {
  const { language } = useI18n();
  const isOnline = useIsOnline();
  const { id, status, role } = me ?? {};
  useEffect(() => {
    if (!id || status === 'suspended' || !isOnline) return;
    void syncPhone();
    if (status === 'pending') void offerPush('waiting');
    // The permission may have changed in the phone's Settings.
    return watchForeground((isInFront) => isInFront && void syncPhone());
  }, [id, status, role, language, isOnline]);
}
