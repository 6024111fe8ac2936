export { LanguageChoice } from './components/language-choice';
export { RulesText } from './components/rules-text';
export { SponsorCode } from './components/sponsor-code';
