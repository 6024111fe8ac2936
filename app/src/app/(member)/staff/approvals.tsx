export { ApprovalsScreen as default } from '@/features/member/approvals-screen';
