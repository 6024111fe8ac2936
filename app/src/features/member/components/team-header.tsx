import { useI18n } from '@/core/i18n';
import { useTeam } from '@/core/session/me';
import { Logo } from '@/ui/logo';

/** The team's name and logo, as the header of a screen. */
export function useTeamHeader() {
  const { t } = useI18n();
  const team = useTeam();
  return {
    title: team?.ready ? team.name : t('auth.appName'),
    leading: team?.logoUrl ? <Logo url={team.logoUrl} /> : null,
  };
}
