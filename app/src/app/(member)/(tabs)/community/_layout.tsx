export { CommunityLayout as default } from '@/features/feed/community-layout';
