import { View } from 'react-native';

import type { Case } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { PersonAvatar } from '@/features/community';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { DecisionForm } from './decision-form';
import { Snapshot } from './snapshot';
import { VisibilityBadge } from './visibility-badge';

function Item({ found: { author, authorStatus, sanctions, current, reports, targetType } }: { found: Case }) {
  const { t } = useI18n();
  const versions = reports.filter(
    (report, index) => report.text !== reports[index - 1]?.text || report.imageUrl !== reports[index - 1]?.imageUrl,
  );
  const last = versions.at(-1);
  const isChanged = current && (current.text !== last?.text || Boolean(current.imageUrl) !== Boolean(last.imageUrl));
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <PersonAvatar person={author} />
        <View className="flex-1">
          <Text variant="label" userText>
            {author.displayName}
          </Text>
          <Text variant="small" tone="muted">
            {t('reports.sanctions', { count: sanctions })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Badge label={t(`kind.${targetType}`)} />
        {current ? <VisibilityBadge visibility={current.visibility} /> : <Badge label={t('reports.deleted')} />}
        {authorStatus === 'suspended' && <Badge tone="danger" label={t('reports.suspended')} />}
      </View>
      {versions.map((report) => (
        <Snapshot key={report.id} label={t('reports.asReported')} text={report.text} imageUrl={report.imageUrl} />
      ))}
      {isChanged && <Snapshot label={t('reports.asNow')} text={current.text} imageUrl={current.imageUrl} />}
    </Card>
  );
}

function Reports({ reports }: Pick<Case, 'reports'>) {
  const { t, format } = useI18n();
  return (
    <Card className="gap-3">
      {reports.map((report) => (
        <View key={report.id}>
          <Text variant="label">{t(`reason.${report.reason}`)}</Text>
          {report.details ? <Text userText>{report.details}</Text> : null}
          <Text variant="small" tone="muted">
            {[format.ago(report.createdAt), report.reporterName].filter(Boolean).join(' · ')}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function CaseView({ id, onDecided }: { id: string; onDecided: () => void }) {
  const { t } = useI18n();
  const query = useRead('getCase', { id });
  return (
    <Loaded query={query}>
      {(found) => (
        <>
          <Item found={found} />
          <Reports reports={found.reports} />
          {found.status === 'open' ? (
            <Card className="gap-4">
              <Text variant="heading">{t('reports.action')}</Text>
              <DecisionForm
                target={{ kind: found.targetType, id: found.targetId, author: found.author }}
                caseId={id}
                isDeleted={!found.current}
                onDecided={onDecided}
              />
            </Card>
          ) : (
            <Notice text={t('error.already_decided')} />
          )}
        </>
      )}
    </Loaded>
  );
}
