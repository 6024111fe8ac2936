export { LanguageButton } from './components/language-choice';
export { RulesText } from './components/rules-text';
export { SponsorCode } from './components/sponsor-code';
export { SignOutButton } from './components/sign-out-button';
export { useTeamHeader } from './components/team-header';
