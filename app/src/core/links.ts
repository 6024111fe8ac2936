import { Linking } from 'react-native';

import { showToast } from '@/ui/toast';

import { translate } from './i18n/language';

/** Opens an address in the browser, or in the app that handles it. */
export const openLink = (url: string) =>
  void Linking.openURL(url).catch(() => showToast(translate('common.cannotOpen'), 'danger'));
