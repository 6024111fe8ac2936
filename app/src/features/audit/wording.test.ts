import { operations } from '@/core/api/operations.gen';
import { setLanguage } from '@/core/i18n';
import { messages } from '@/locales/fr';

import { wordingOf } from './wording';

test('an entry is worded by its choice, its operation or at least its kind', async () => {
  await setLanguage('fr');
  const words = (operation, kind, choice) => messages[wordingOf({ operation, kind, choice })];
  expect(words('decide', 'change', 'suspend')).toBe('Membre suspendu');
  expect(words('changeSponsor', 'change', 'unheard_of')).toBe('Parrain changé');
  expect(words('unheardOf', 'removal')).toBe('Autre suppression');
});

test('no wording outlives its operation', () => {
  const worded = Object.keys(messages).flatMap((key) => /^deed\.(\w+)/.exec(key)?.[1] ?? []);
  expect(worded.length).toBeGreaterThan(50);
  // That one is done from the command line.
  expect(worded.filter((id) => !(id in operations))).toEqual(['recoverOwner']);
});
