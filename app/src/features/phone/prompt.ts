import { translate } from '@/core/i18n/language';
import type { Prompt } from '@/platform/vault';

export const lockPrompt = (): Prompt => ({ title: translate('phone.lock.prompt'), cancel: translate('common.cancel') });
