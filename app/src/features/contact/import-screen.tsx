import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import Upload from 'lucide-react-native/icons/upload';

import { ApiError, call, hasCode } from '@/core/api';
import { describeError, isolate, useI18n } from '@/core/i18n';
import { describeFieldError } from '@/core/i18n/errors';
import { translate } from '@/core/i18n/language';
import { useIsOnline } from '@/core/queries';
import { Screen } from '@/core/screens/screen';
import { pickDocuments, type PickedDocument, readDocument } from '@/platform/documents';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

import { ImportRemarks, ImportResult } from './import-result';

// The server's limit. Checking it here saves sending the file.
const maxBytes = 20 << 20;

async function importFile(file: PickedDocument) {
  if (file.size > maxBytes) throw new ApiError({ code: 'too_large' });
  return call('importContacts', { body: await readDocument(file) });
}

function describeRefusal(error: unknown) {
  if (hasCode(error, 'too_large')) return translate('import.tooLarge');
  const fault = error instanceof ApiError ? error.fields[0] : undefined;
  if (!fault) return describeError(error);
  return translate('import.stopped', { line: fault.field.replace('line.', ''), cause: describeFieldError(fault.code) });
}

export function ImportScreen() {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const run = useMutation({ mutationFn: importFile });

  // Of any type, since phones and mail programs label vCard and CSV in many ways.
  const choose = () =>
    void pickDocuments({}).then(
      ([file]) => file && run.mutate(file),
      (error: unknown) => showToast(describeError(error), 'danger'),
    );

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
        onPress={choose}
      />
      {run.data && <ImportRemarks result={run.data} />}
    </Screen>
  );
}
