import { useSetAtom } from 'jotai';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';

import { isOutdatedAtom } from '@/core/api/transport';
import { useI18n } from '@/core/i18n';
import { openLink } from '@/core/links';
import { refreshScreen } from '@/core/queries';
import { storeUrl } from '@/platform/release';
import { Button } from '@/ui/button';

import { GatePage } from './gate-page';

export function UpdateScreen() {
  const { t } = useI18n();
  const setIsOutdated = useSetAtom(isOutdatedAtom);
  const url = storeUrl;

  function retry() {
    setIsOutdated(false);
    void refreshScreen();
  }

  return (
    <GatePage icon={CircleArrowUp} title={t('phone.update')} text={t('phone.update.why')}>
      {url ? <Button label={t('phone.update.store')} onPress={() => openLink(url)} /> : null}
      <Button kind="secondary" label={t('common.retry')} onPress={retry} />
    </GatePage>
  );
}
