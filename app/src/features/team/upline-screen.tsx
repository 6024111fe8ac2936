import { View } from 'react-native';

import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { PersonAvatar, useNameOf } from '@/features/community';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { CoursesCard, SummaryCard } from './progress-cards';

export function UplineScreen() {
  const { t } = useI18n();
  const nameOf = useNameOf();
  const query = useRead('getUplineView', {});
  return (
    <Screen title={t('team.uplineView')} back="/settings">
      <Loaded query={query}>
        {({ leaders, seen }) => (
          <>
            <Card className="gap-3">
              <Text>{t(leaders.length > 0 ? 'team.upline.explained' : 'team.upline.nobody')}</Text>
              {leaders.map((leader) => (
                <View key={leader.id} className="flex-row items-center gap-3">
                  <PersonAvatar person={leader} />
                  <Text variant="label" userText className="flex-1">
                    {nameOf(leader)}
                  </Text>
                </View>
              ))}
            </Card>
            <Notice text={t('team.upline.never')} />
            <SummaryCard member={seen} />
            <CoursesCard courses={seen.courses} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
