import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Table from 'lucide-react-native/icons/table';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';

import { call, type MemberImport } from '@/core/api';
import { useForm } from '@/core/form';
import { isolate, useI18n } from '@/core/i18n';
import { chooseList, describeRefusal, readList } from '@/core/list-file';
import { useIsOnline, useRead, useWrite } from '@/core/queries';
import { Screen } from '@/core/screens/screen';
import { Submit } from '@/core/screens/submit';
import { type PickedDocument, saveFile } from '@/platform/documents';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Choice } from '@/ui/choice';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { showToast } from '@/ui/toast';

import { Findings, PreviewSummary } from './preview';

interface Reading {
  file: PickedDocument;
  withoutSponsor: boolean;
}

const lacksSponsors = ({ findings }: MemberImport) =>
  findings.some(({ cause }) => cause === 'unknown_sponsor' || cause === 'sponsor_loop');

export function MoveInScreen() {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const hasMail = useRead('getRecovery', {}).data?.byMail === true;
  // What is imported is exactly what was last shown.
  const [seen, setSeen] = useState<Reading & { body: Uint8Array<ArrayBuffer>; report: MemberImport }>();
  const preview = useMutation({
    async mutationFn({ file, withoutSponsor }: Reading) {
      const body = file === seen?.file ? seen.body : await readList(file);
      return { file, withoutSponsor, body, report: await call('previewMembers', { withoutSponsor, body }) };
    },
    onSettled: (result) => setSeen(result),
  });
  const form = useForm({
    initial: { byMail: true },
    async submit({ byMail }) {
      if (!seen) return;
      const { invited } = await call('importMembers', {
        body: seen.body,
        withoutSponsor: seen.withoutSponsor,
        withoutMail: !(hasMail && byMail),
      });
      router.dismissTo('/staff/invitations');
      showToast(t('moveIn.done', { count: invited }));
    },
  });
  const count = seen?.report.invited ?? 0;

  return (
    <Screen
      title={t('moveIn.title')}
      back="/staff/members"
      footer={count > 0 && <Submit form={form} label={t('moveIn.submit', { count })} disabled={preview.isPending} />}
    >
      {seen ? <PreviewSummary name={seen.file.name} report={seen.report} /> : <Steps />}
      {seen && lacksSponsors(seen.report) && (
        <Choice
          role="checkbox"
          label={t('moveIn.withoutSponsor')}
          checked={seen.withoutSponsor}
          onPress={() => preview.mutate({ file: seen.file, withoutSponsor: !seen.withoutSponsor })}
        />
      )}
      {count > 0 && hasMail && (
        <Choice
          role="checkbox"
          label={t('moveIn.byMail')}
          checked={form.values.byMail}
          onPress={() => form.set('byMail', !form.values.byMail)}
        />
      )}
      {preview.error && <Notice tone="danger" text={describeRefusal(preview.error)} />}
      {preview.isPending && <Notice text={t('moveIn.reading', { name: isolate(preview.variables.file.name) })} />}
      {seen && <Findings findings={seen.report.findings} />}
      {!isOnline && <Notice text={t('common.offline')} />}
      <Button
        kind={count > 0 ? 'secondary' : 'primary'}
        icon={Upload}
        label={t(seen ? 'import.another' : 'import.choose')}
        busy={preview.isPending}
        disabled={!isOnline || form.isSending}
        onPress={() => chooseList((file) => preview.mutate({ file, withoutSponsor: false }))}
      />
      {!seen && <TemplateButton />}
    </Screen>
  );
}

function Steps() {
  const { t } = useI18n();
  return (
    <Card flush className="py-1.5">
      <ListRow icon={Table} title={t('moveIn.file')} subtitle={t('moveIn.file.how')} />
      <ListRow icon={ListChecks} title={t('moveIn.check')} subtitle={t('moveIn.check.how')} />
      <ListRow icon={Link} title={t('moveIn.links')} subtitle={t('moveIn.links.how')} />
    </Card>
  );
}

function TemplateButton() {
  const { t } = useI18n();
  // Without the byte order mark, Excel doesn't read UTF-8.
  const saving = useWrite(() => saveFile('team.csv', 'text/csv', `\uFEFF${t('moveIn.template.header')}\r\n`));
  return <Button kind="ghost" icon={Download} label={t('moveIn.template')} onPress={saving.mutate} />;
}
