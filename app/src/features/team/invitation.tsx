import type { MyTeam } from '@/core/api';
import { LinkToShare } from '@/core/screens/link-to-share';
import { SponsorCode } from '@/features/member';

export function Invitation({ team: { inviteUrl, sponsorCode } }: { team: MyTeam }) {
  return (
    <LinkToShare url={inviteUrl}>
      <SponsorCode code={sponsorCode} />
    </LinkToShare>
  );
}
