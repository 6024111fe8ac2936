import { type Href, router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import { useI18n } from '@/core/i18n';
import { useMe } from '@/core/session/me';
import { Button, IconButton } from '@/ui/button';
import { useIsWide } from '@/ui/theme';

/** The way from a member's screen to its editor. Undefined for those who are not staff. */
export function useManage(href: Href) {
  const { t } = useI18n();
  return useMe()?.role === 'staff' ? { label: t('board.manage'), onPress: () => router.push(href) } : undefined;
}

export function ManageButton({ action }: { action: ReturnType<typeof useManage> }) {
  const isWide = useIsWide();
  if (!action) return null;
  return isWide ? <Button kind="secondary" icon={Pencil} {...action} /> : <IconButton icon={Pencil} {...action} />;
}
