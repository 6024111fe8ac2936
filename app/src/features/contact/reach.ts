import type { Contact } from '@/core/api';
import { translate } from '@/core/i18n/language';
import { openLink } from '@/core/links';
import { deviceRegion } from '@/platform/region';
import { showToast } from '@/ui/toast';

import { dialable, smsLink, whatsAppLink } from './phone-links';

/** Opens WhatsApp or the SMS app on a contact, with a text ready to send, or says why it cannot. */
export function sendText(contact: Pick<Contact, 'phone'>, text: string, by: 'whatsapp' | 'sms') {
  const number = dialable(contact.phone);
  if (!number) return showToast(translate('contact.needsNumber'), 'danger');
  if (by === 'sms') return openLink(smsLink(number, text));
  whatsAppLink(number, text, deviceRegion()).then(
    (link) => (link ? openLink(link) : showToast(translate('contact.needsCountry'), 'danger')),
    () => showToast(translate('error.unreachable'), 'danger'),
  );
}

/** Keeps a number left to right inside Arabic. */
export const leftToRight = (phone: string) => `\u2066${phone}\u2069`;
