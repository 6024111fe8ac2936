export { PushSettings } from './push-settings';
export { usePushRegistration } from './use-push-registration';
export { PushRouting } from './push-routing';
