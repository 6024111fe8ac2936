import { useState } from 'react';
import { View } from 'react-native';

import type { ImportFinding, ImportLine, MemberImport } from '@/core/api';
import { hasMessage, isolate, useI18n } from '@/core/i18n';
import { languageNames } from '@/locales';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

const linesAtFirst = 3;
const harmless: ImportFinding['cause'][] = ['already_member', 'already_invited'];

function Line({ line, note }: { line: ImportLine; note?: string }) {
  const { t, format } = useI18n();
  return (
    <View className="gap-0.5 border-t border-line px-4 py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {t('import.line', { line: format.number(line.line) })}
          {line.name && ` · ${isolate(line.name)}`}
        </Text>
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        <Text variant="small" tone="muted" userText className="max-w-full">
          {line.email}
        </Text>
        <Text variant="small" tone="muted" className="max-w-full">
          {line.sponsorEmail && t('invitation.sponsor', { name: isolate(line.sponsorEmail) })}
        </Text>
      </View>
    </View>
  );
}

export function PreviewSummary({ name, report }: { name: string; report: MemberImport }) {
  const { t } = useI18n();
  return (
    <>
      <Card flush>
        <View role="status" className="gap-0.5 bg-accent-soft p-4">
          <Text variant="caption" tone="muted" userText>
            {name}
          </Text>
          <Text variant="title">{t('moveIn.ready', { count: report.invited })}</Text>
          {report.skipped > 0 && <Text variant="small">{t('moveIn.leftOut', { count: report.skipped })}</Text>}
        </View>
        {report.sample.map((line) => (
          <Line key={line.line} line={line} note={isolate(languageNames[line.language])} />
        ))}
      </Card>
      {!report.hasSponsors && <Notice tone="gold" text={t('moveIn.noSponsorColumn')} />}
      {report.ignoredColumns.length > 0 && (
        <Notice text={t('import.ignored', { columns: report.ignoredColumns.map(isolate).join(' · ') })} />
      )}
    </>
  );
}

function Finding({ finding: { cause, skipped, count, lines } }: { finding: ImportFinding }) {
  const { t, format } = useI18n();
  const [isWhole, setIsWhole] = useState(lines.length <= linesAtFirst);
  // A newer server may know causes that this app has no words for.
  const words = (key: string) => (hasMessage(key) ? t(key) : '');
  const tone = harmless.includes(cause) ? 'neutral' : skipped ? 'danger' : 'gold';
  return (
    <Card flush>
      <View className="gap-1 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="heading" className="shrink">
            {words(`moveIn.cause.${cause}`)}
          </Text>
          <Badge tone={tone} label={t(skipped ? 'moveIn.leftOut' : 'moveIn.included', { count })} />
        </View>
        <Text variant="small" tone="muted">
          {words(`moveIn.cause.${cause}.how`)}
        </Text>
      </View>
      {(isWhole ? lines : lines.slice(0, linesAtFirst)).map((line) => (
        <Line
          key={line.line}
          line={line}
          note={line.otherLine ? t('moveIn.seeLine', { line: line.otherLine }) : undefined}
        />
      ))}
      {!isWhole && <Button kind="ghost" label={t('common.showMore')} onPress={() => setIsWhole(true)} />}
      {isWhole && count > lines.length && (
        <Text variant="small" tone="muted" className="p-4">
          {t('import.more', { count: format.number(count - lines.length) })}
        </Text>
      )}
    </Card>
  );
}

export const Findings = ({ findings }: { findings: ImportFinding[] }) =>
  findings.map((finding) => <Finding key={`${finding.cause} ${finding.count}`} finding={finding} />);
