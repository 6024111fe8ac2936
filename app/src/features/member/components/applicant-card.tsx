import { Pressable, View } from 'react-native';

import type { Applicant } from '@/core/api';
import { isolate, useI18n } from '@/core/i18n';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Mark } from '@/ui/choice';
import { Notice } from '@/ui/notice';
import { pressOnSpace } from '@/ui/space-key';
import { Text } from '@/ui/text';
import { cx } from '@/ui/theme';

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
  const toggle = () => onSelect(!isSelected);
  return (
    <Card className={cx('gap-3', isSelected && 'border-accent')}>
      <Pressable
        role="checkbox"
        aria-label={displayName}
        aria-checked={isSelected}
        onPress={toggle}
        {...pressOnSpace(toggle)}
        className="flex-row items-center gap-3 rounded-md active:opacity-70"
      >
        <Mark role="checkbox" checked={isSelected} />
        <Avatar name={displayName} url={applicant.avatarUrl} size={44} />
        <View className="flex-1">
          <Text role="none" variant="heading" userText>
            {displayName}
          </Text>
          <Text variant="small" tone="muted">
            {format.ago(applicant.createdAt)}
          </Text>
        </View>
      </Pressable>
      <View>
        <Text variant="small" userText selectable>
          {applicant.email}
        </Text>
        <Text variant="small" tone="muted">
          {sponsorName ? t('approvals.recruitOf', { name: isolate(sponsorName) }) : t('approvals.noSponsor')}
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
