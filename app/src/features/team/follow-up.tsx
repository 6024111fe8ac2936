import { useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';

import { call } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, usePages, useRead, useWrite } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { useStartChat } from '@/features/chat';
import { useToday } from '@/features/due';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

import { AssignedTaskRow } from './assigned-task';
import { useCoaching } from './coaching';
import { Notes } from './notes';
import { CoursesCard, SummaryCard } from './progress-cards';

function AssignedTasks({ memberId }: { memberId: string }) {
  const { t } = useI18n();
  const pages = usePages('listAssignedTasks', { memberId, limit: 5 });
  if (pages.data?.length === 0) return null;
  return (
    <View className="gap-3">
      <Text variant="title">{t('team.tasks.mine')}</Text>
      <Loaded query={pages}>{(tasks) => tasks.map((task) => <AssignedTaskRow key={task.id} task={task} />)}</Loaded>
      {pages.loadMore && <Button kind="ghost" label={t('common.showMore')} onPress={pages.loadMore} />}
    </View>
  );
}

export function FollowUpView({ id }: { id: string }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const query = useRead('getFollowUp', { id, today: useToday() });
  const coaching = useCoaching();
  const chat = useStartChat();
  const withdrawal = useWrite((courseId: string) => call('withdrawRecommendation', { id, courseId }));

  return (
    <Loaded query={query}>
      {(member) => (
        <>
          <SummaryCard member={member}>
            <View className="flex-row flex-wrap gap-2">
              <Button
                className="grow"
                icon={ListPlus}
                label={t('team.assign')}
                onPress={() => coaching.assign([member])}
              />
              <Button
                className="grow"
                kind="secondary"
                icon={MessageCircle}
                label={t('chat.message')}
                disabled={!isOnline}
                onPress={() => chat.mutate(id)}
              />
              <Button
                className="grow"
                kind="secondary"
                icon={BookOpen}
                label={t('team.recommend')}
                onPress={() => coaching.recommend([member])}
              />
            </View>
          </SummaryCard>
          <CoursesCard
            courses={member.courses}
            extra={(course) =>
              course.isRecommended &&
              !course.hasCertificate && (
                <View className="flex-row flex-wrap items-center justify-between">
                  <Badge tone="accent" label={t('team.recommendation.mine')} />
                  <Button
                    kind="ghost"
                    label={t('team.recommendation.withdraw')}
                    disabled={!isOnline}
                    onPress={() => withdrawal.mutate(course.id)}
                  />
                </View>
              )
            }
          />
          <AssignedTasks memberId={id} />
          <Notes member={member} coaching={coaching} />
          {coaching.sheets}
        </>
      )}
    </Loaded>
  );
}

export function FollowUpScreen() {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('team.followUp')} back="/team">
      <FollowUpView id={id} />
    </Screen>
  );
}
