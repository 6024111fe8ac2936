import { View } from 'react-native';

import type { Applicant } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Choice } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

interface Props {
  applicant: Applicant;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
  onApprove: () => void;
  onReject: () => void;
}

export function ApplicantCard({ applicant, isSelected, onSelect, onApprove, onReject }: Props) {
  const { t, format } = useI18n();
  const { displayName, sponsorName } = applicant;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Choice role="checkbox" label={displayName} checked={isSelected} onPress={() => onSelect(!isSelected)} />
        </View>
        <Avatar name={displayName} url={applicant.avatarUrl} size={44} />
      </View>
      <View>
        <Text variant="small">{applicant.email}</Text>
        <Text variant="small" tone="muted">
          {sponsorName ? t('approvals.recruitOf', { name: isolate(sponsorName) }) : t('approvals.noSponsor')}
          {' · '}
          {format.ago(applicant.createdAt)}
        </Text>
      </View>
      {applicant.bio ? <Text userText>{applicant.bio}</Text> : null}
      {applicant.rejectReason ? <Notice tone="danger" text={applicant.rejectReason} /> : null}
      <View className="flex-row flex-wrap justify-end gap-2">
        {applicant.status === 'pending' && <Button kind="ghost" label={t('approvals.reject')} onPress={onReject} />}
        <Button label={t('approvals.approve')} onPress={onApprove} />
      </View>
    </Card>
  );
}
