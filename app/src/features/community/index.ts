export { CommunityTabs } from './community-tabs';
export { openProfile, PersonAvatar, useNameOf } from './people';
