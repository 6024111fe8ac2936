import { LockSetting } from './lock-setting';

export function PhoneSettings() {
  return <LockSetting />;
}
