import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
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

export function GradingScreen() {
  const { t, format } = useI18n();
  const isWide = useIsWide();
  const pages = usePages('listSubmissions', {});
  // A copy, so that a refreshed queue never swaps the work under a decision about to be sent.
  const [opened, setOpened] = useState<Submission>();
  const close = () => setOpened(undefined);

  const detail = opened && (
    <View key={opened.id} className="gap-4">
      <SubmissionView submission={opened} />
      <GradingForm
        submission={opened}
        onReplace={(next) => setOpened((current) => (current?.id === opened.id ? next : current))}
      />
    </View>
  );
  const prompt = pages.data?.length ? <EmptyState icon={ClipboardCheck} text={t('grading.choose')} /> : undefined;

  return (
    <>
      <ListScreen
        title={t('grading.title')}
        back="/menu"
        width="wide"
        pages={pages}
        empty={<EmptyState icon={ClipboardCheck} text={t('grading.empty')} />}
        detail={detail ? <Card>{detail}</Card> : prompt}
        renderItem={(submission: Submission) => (
          <Card
            onPress={() => setOpened(submission)}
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
      <Sheet title={t('editor.assignment')} isOpen={!isWide && opened !== undefined} onClose={close}>
        {!isWide && detail}
      </Sheet>
    </>
  );
}
