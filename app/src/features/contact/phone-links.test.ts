import { dialable, smsLink, whatsAppLink } from './phone-links';

test.each([
  ['06 12 34 56 78', '0612345678'],
  ['+33 (0)6 12.34.56.78', '+33612345678'],
  ['(+39) 347 123 4567', '+393471234567'],
  ['(425) 555-0104 ext. 12', '4255550104'],
  ['0171/1234567', '01711234567'],
  ['0612345678 / 0698765432', '0612345678'],
  ['٠٦١٢٣٤٥٦٧٨', '0612345678'],
  ['\u202a+212 612‑345678\u202c', '+212612345678'],
  ['mobile', undefined],
  [undefined, undefined],
])('%s is dialled as %s', (phone, number) => {
  expect(dialable(phone)).toBe(number);
});

test.each([
  ['0612345678', 'FR', 'https://wa.me/33612345678'],
  ['0612345678', 'MA', 'https://wa.me/212612345678'],
  ['3471234567', 'IT', 'https://wa.me/393471234567'],
  ['+491711234567', 'FR', 'https://wa.me/491711234567'],
  ['0033612345678', undefined, 'https://wa.me/33612345678'],
  ['0612345678', undefined, undefined],
  ['0612345678', 'US', undefined],
  ['0612345678', '419', undefined],
  ['12', 'FR', undefined],
])('WhatsApp for %s on a device in %s', async (number, region, link) => {
  expect(await whatsAppLink(number, '', region)).toBe(link);
});

test('a text stays text in a link', async () => {
  const text = 'Q&A à 20h #1 ? مرحبا';
  expect(new URL(await whatsAppLink('+33612345678', text, 'FR')).searchParams.get('text')).toBe(text);
  expect(new URL(smsLink('0612345678', text)).searchParams.get('body')).toBe(text);
});
