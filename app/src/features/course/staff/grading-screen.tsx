import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { View } from 'react-native';

import type { Submission } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Avatar } from '@/ui/avatar';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { cx, useIsWide } from '@/ui/theme';

import { GradingForm } from './grading-form';
import { SubmissionView } from './submission-view';
import { useOpenedSubmission } from './use-opened-submission';

export function GradingScreen() {
  const { t, format } = useI18n();
  const isWide = useIsWide();
  const pages = usePages('listSubmissions', {});
  const { opened, open, close, settle } = useOpenedSubmission(pages.data, isWide);

  const detail = opened && (
    <View key={opened.id} className="gap-4">
      <SubmissionView submission={opened} />
      <GradingForm submission={opened} onReplace={(newer) => settle(opened, newer)} />
    </View>
  );

  return (
    <>
      <ListScreen
        title={t('grading.title')}
        back="/menu"
        width="wide"
        pages={pages}
        empty={<EmptyState icon={ClipboardCheck} text={t('grading.empty')} />}
        detail={detail && <Card>{detail}</Card>}
        renderItem={(submission: Submission) => (
          <Card
            onPress={() => open(submission)}
            className={cx(
              'flex-row items-center gap-3',
              submission.id === opened?.id && 'border-accent bg-accent-soft',
            )}
          >
            <Avatar name={submission.author.displayName} url={submission.author.avatarUrl} size={44} />
            <View className="flex-1 items-start">
              <Text variant="label" userText numberOfLines={1}>
                {submission.author.displayName}
              </Text>
              <Text variant="small" userText numberOfLines={2}>
                {submission.lessonTitle}
              </Text>
              <Text variant="caption" tone="muted">
                {format.ago(submission.submittedAt)}
              </Text>
            </View>
          </Card>
        )}
      />
      <Sheet key={opened?.id} title={t('editor.assignment')} isOpen={!isWide && opened !== undefined} onClose={close}>
        {!isWide && detail}
      </Sheet>
    </>
  );
}
