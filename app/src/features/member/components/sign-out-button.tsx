import LogOut from 'lucide-react-native/icons/log-out';

import { useI18n } from '@/core/i18n';
import { signOut } from '@/core/session/session';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';

export function SignOutButton() {
  const { t } = useI18n();
  async function ask() {
    const label = t('member.signOut');
    if (await confirm({ title: label, message: t('member.signOut.effect'), action: label })) await signOut();
  }
  return <Button kind="ghost" icon={LogOut} label={t('member.signOut')} onPress={() => void ask()} />;
}
