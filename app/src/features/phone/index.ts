export { PhoneGate } from './phone-gate';
export { PhoneSettings } from './phone-settings';
