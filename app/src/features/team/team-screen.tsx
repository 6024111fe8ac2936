import { router, useLocalSearchParams } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';

import type { MyTeam, Person } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { Screen } from '@/core/screens/screen';
import { PersonAvatar, useNameOf } from '@/features/community';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';

import { openFollowUp } from './attention-row';
import { type Coaching, useCoaching } from './coaching';
import { FollowUpView } from './follow-up';
import { Invitation } from './invitation';
import { useSelection } from './selection';
import { AssignedList, AttentionList, TreeList } from './team-lists';

const lists = { attention: AttentionList, tree: TreeList, tasks: AssignedList };
const listNames = Object.keys(lists) as (keyof typeof lists)[];

function Place({ team: { sponsor, size } }: { team: MyTeam }) {
  const { t, format } = useI18n();
  const nameOf = useNameOf();
  if (!sponsor && size === 0) return null;
  return (
    <Card flush className="flex-row items-center gap-3 p-3">
      {sponsor && (
        <>
          <PersonAvatar person={sponsor} size={40} />
          <View className="flex-1">
            <Text variant="caption" tone="muted">
              {t('team.sponsor')}
            </Text>
            <Text variant="label" userText>
              {nameOf(sponsor)}
            </Text>
          </View>
        </>
      )}
      {size > 0 && (
        <View className={sponsor ? 'items-end' : 'px-1'}>
          <Text variant="caption" tone="muted">
            {t('team.size')}
          </Text>
          <Text variant="label" tone="accent">
            {format.number(size)}
          </Text>
        </View>
      )}
    </Card>
  );
}

function ForSelected({ people, coaching }: { people: Person[]; coaching: Coaching }) {
  const { t } = useI18n();
  const disabled = people.length === 0;
  return (
    <>
      <Text role="status" variant="small" tone="muted" center>
        {t('team.selected', { count: people.length })}
      </Text>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          label={t('team.assign')}
          disabled={disabled}
          onPress={() => coaching.assign(people)}
        />
        <Button
          className="flex-1"
          kind="secondary"
          label={t('team.recommend')}
          disabled={disabled}
          onPress={() => coaching.recommend(people)}
        />
      </View>
    </>
  );
}

function Downline({ team }: { team: MyTeam }) {
  const { t } = useI18n();
  const isWide = useIsWide();
  const { show, id } = useLocalSearchParams<{ show?: string; id?: string }>();
  const [isInviting, setIsInviting] = useState(false);
  const selection = useSelection();
  const coaching = useCoaching(selection.end);
  const shown = listNames.find((name) => name === show) ?? 'attention';
  const List = lists[shown];

  return (
    <>
      <List
        frame={{
          title: t('shell.team'),
          actions: <IconButton icon={UserPlus} label={t('team.invite')} onPress={() => setIsInviting(true)} />,
          footer: selection.people && <ForSelected people={selection.people} coaching={coaching} />,
          detail: id ? <FollowUpView key={id} id={id} /> : <EmptyState icon={UserRound} text={t('team.choose')} />,
        }}
        header={
          <>
            <Place team={team} />
            <Segmented
              options={listNames.map((value) => ({ value, label: t(`team.list.${value}`) }))}
              value={shown}
              onChange={(name) => router.setParams({ show: name })}
            />
          </>
        }
        coaching={coaching}
        selection={selection}
        openId={isWide ? id : undefined}
        onOpen={isWide ? (person) => router.setParams({ id: person.id }) : openFollowUp}
      />
      {coaching.sheets}
      <Sheet isOpen={isInviting} title={t('team.invite')} onClose={() => setIsInviting(false)}>
        <Invitation team={team} />
      </Sheet>
    </>
  );
}

export function TeamScreen() {
  const { t } = useI18n();
  const query = useRead('getMyTeam', {});
  if (query.data?.size) return <Downline team={query.data} />;
  return (
    <Screen title={t('shell.team')}>
      <Loaded query={query}>
        {(team) => (
          <>
            <Place team={team} />
            <Card className="gap-4">
              <Text center>{t('team.empty')}</Text>
              <Invitation team={team} />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
