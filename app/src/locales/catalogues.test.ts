import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

import contract from '../../../api/openapi.json';

const languages = ['fr', 'en', 'de', 'it', 'ar'];
const catalogues = Object.fromEntries(languages.map((language) => [language, require(`./${language}`).messages]));

function argumentsOf(tokens) {
  return [tokens].flat().flatMap((token) => {
    if (!Array.isArray(token)) return [];
    const [name, type, cases] = token;
    const nested = typeof cases === 'object' ? Object.values(cases).filter(Array.isArray).flatMap(argumentsOf) : [];
    return [{ name, type, cases }, ...nested];
  });
}

const namesIn = (message) => [...new Set(argumentsOf(compileMessageOrThrow(message)).map(({ name }) => name))].sort();
const shapeOf = (messages) => Object.fromEntries(Object.entries(messages).map(([key, text]) => [key, namesIn(text)]));

test.each(languages)('%s has every message, with the same placeholders', (language) => {
  expect(shapeOf(catalogues[language])).toEqual(shapeOf(catalogues.en));
});

test.each(languages)('%s has its plural forms', (language) => {
  const forms = language === 'ar' ? ['zero', 'one', 'two', 'few', 'many', 'other'] : ['one', 'other'];
  const incomplete = Object.entries(catalogues[language]).filter(([, text]) =>
    argumentsOf(compileMessageOrThrow(text)).some(
      ({ type, cases }) => type === 'plural' && forms.some((form) => !(form in cases)),
    ),
  );
  expect(incomplete).toEqual([]);
});

test('every error code of the server has words', () => {
  const { Error: error, FieldError: field } = contract.components.schemas;
  const keys = [
    ...error.properties.code.enum.map((code) => `error.${code}`),
    ...field.properties.code.enum.map((code) => `field.${code}`),
  ];
  expect(keys.filter((key) => !(key in catalogues.en))).toEqual([]);
});
