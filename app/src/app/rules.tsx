export { RulesScreen as default } from '@/features/member/rules-screen';
