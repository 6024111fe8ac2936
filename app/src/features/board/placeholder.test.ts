import { fillIn } from './placeholder';

test.each([
  ['Bonjour {name}, à bientôt {Name} !', 'Zoé', 'Bonjour Zoé, à bientôt Zoé !'],
  ['مرحبا {name}، كيف حالك؟', 'ليلى', 'مرحبا ليلى، كيف حالك؟'],
  ['Hi {name}!', "$& {name} O'$1", "Hi $& {name} O'$1!"],
  ['Bonjour {name}, ça va ?', undefined, 'Bonjour, ça va ?'],
  ['{name}, merci !', undefined, 'merci !'],
])('%s for %s', (text, name, filled) => expect(fillIn(text, name)).toBe(filled));
