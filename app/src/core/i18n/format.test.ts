import { formatterFor } from './format';
import { localeOf } from './language';

test.each([
  ['fr', '10 mars 2027'],
  ['en', '10 March 2027'],
  ['de', '10. März 2027'],
  ['it', '10 marzo 2027'],
  ['ar', '10 مارس 2027'],
])('a date in %s', (language, written) => {
  expect(formatterFor(localeOf(language)).date('2027-03-10')).toBe(written);
});

test('Arabic uses Western digits', () => {
  const format = formatterFor(localeOf('ar'));
  expect(format.number(25)).toBe('25');
  expect(format.ago(new Date(Date.now() - 5.5 * 3600_000).toISOString())).toBe('قبل 5 ساعات');
});
