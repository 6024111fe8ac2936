import Download from 'lucide-react-native/icons/download';

import { call } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, useWrite } from '@/core/queries';
import { downloadLink } from '@/platform/download';
import { ListRow } from '@/ui/list-row';
import { showToast } from '@/ui/toast';

export function ExportRow() {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const download = useWrite(
    async () => downloadLink((await call('prepareExport', {})).url),
    () => showToast(t('export.started')),
  );
  function start() {
    if (!download.isPending) download.mutate();
  }
  return (
    <ListRow
      icon={Download}
      title={t('export.title')}
      subtitle={t(isOnline ? 'export.explained' : 'common.offline')}
      onPress={isOnline ? start : undefined}
    />
  );
}
