import { westernDigits } from '@/ui/characters';

/** The first number in a phone field, as a dialler takes it. Undefined where there is none. */
export function dialable(phone = '') {
  const written = /\(?\+?[\s(]*\d[\d\s()./\p{Pd}]*/u.exec(westernDigits(phone).replace(/\p{Cf}/gu, ''))?.[0];
  // In +33 (0)6…, the zero is dialled only without the country's code.
  const number = written?.split(' / ')[0];
  return (number?.includes('+') ? number.replace('(0)', '') : number)?.replace(/[^\d+]/g, '');
}

export const callLink = (number: string) => `tel:${number}`;

// iOS looks for &body and Android for ?body.
export const smsLink = (number: string, text: string) => `sms:${number}${text && `?&body=${encodeURIComponent(text)}`}`;

/** Large, so it is fetched only where a number may be needed. */
export const loadNumberingPlans = () => import('libphonenumber-js/min');

/** WhatsApp knows only international numbers. Undefined when the number is not a whole one, here or abroad. */
export async function whatsAppLink(number: string, text: string, region: string | undefined) {
  const { parsePhoneNumberFromString, isSupportedCountry } = await loadNumberingPlans();
  const home = region && isSupportedCountry(region) ? region : undefined;
  const written = number.replace(/^00/, '+');
  const parsed = parsePhoneNumberFromString(written, home);
  // A guess at the country has to fit its plan, or the text would go to a stranger.
  if (!parsed || !(written.startsWith('+') ? parsed.isPossible() : parsed.isValid())) return undefined;
  return `https://wa.me/${parsed.number.slice(1)}${text && `?text=${encodeURIComponent(text)}`}`;
}
