import { PushSettings } from '@/features/push';

import { LockSetting } from './lock-setting';

export function PhoneSettings() {
  return (
    <>
      <LockSetting />
      <PushSettings />
    </>
  );
}
