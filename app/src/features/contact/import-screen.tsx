import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import Upload from 'lucide-react-native/icons/upload';

import { call } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { chooseList, describeRefusal, readList } from '@/core/list-file';
import { useIsOnline } from '@/core/queries';
import { Screen } from '@/core/screens/screen';
import type { PickedDocument } from '@/platform/documents';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { ImportRemarks, ImportResult } from './import-result';

const importFile = async (file: PickedDocument) => call('importContacts', { body: await readList(file) });

export function ImportScreen() {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const run = useMutation({ mutationFn: importFile });

  return (
    <Screen title={t('contact.import')} back="/contacts">
      {run.data ? (
        <>
          <ImportResult result={run.data} />
          <Button label={t('import.see')} onPress={() => router.dismissTo('/contacts')} />
        </>
      ) : (
        <>
          <Text tone="muted">{t('import.intro')}</Text>
          <Card flush className="py-1.5">
            <ListRow icon={Smartphone} title={t('import.phone')} subtitle={t('import.phoneHow')} />
            <ListRow icon={Mail} title={t('import.mail')} subtitle={t('import.mailHow')} />
            <ListRow icon={Table} title={t('import.excel')} subtitle={t('import.excelHow')} />
          </Card>
        </>
      )}
      {run.error && <Notice tone="danger" text={describeRefusal(run.error)} />}
      {run.isPending && <Notice text={t('import.running', { name: isolate(run.variables.name) })} />}
      {!isOnline && <Notice text={t('common.offline')} />}
      <Button
        kind={run.data ? 'secondary' : 'primary'}
        icon={Upload}
        label={t(run.data ? 'import.another' : 'import.choose')}
        busy={run.isPending}
        disabled={!isOnline}
        onPress={() => chooseList(run.mutate)}
      />
      {run.data && <ImportRemarks result={run.data} />}
    </Screen>
  );
}
