import { router } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import { View } from 'react-native';

import { type Applicant, call, limits } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { usePages, useWrite } from '@/core/queries';
import { ListScreen } from '@/core/screens/list-screen';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { EmptyState } from '@/ui/empty-state';
import { Segmented } from '@/ui/segmented';
import { showToast } from '@/ui/toast';

import { ApplicantCard } from './components/applicant-card';
import { RejectionSheet } from './components/rejection-sheet';

export function ApprovalsScreen() {
  const { t } = useI18n();
  const [status, setStatus] = useState<'pending' | 'rejected'>('pending');
  const [ticked, setTicked] = useState<string[]>([]);
  const [rejecting, setRejecting] = useState<Applicant>();
  const pages = usePages('listApplicants', { status });
  const listed = pages.data?.map(({ id }) => id) ?? [];
  // Someone whom a colleague has handled meanwhile is no longer selected.
  const selected = listed.filter((id) => ticked.includes(id));
  const isAllSelected = selected.length === listed.length;

  const approve = useWrite(
    async (ids: string[]) => {
      const batch = limits.ApprovalInput.ids.max;
      for (let from = 0; from < ids.length; from += batch)
        await call('approveMembers', { body: { ids: ids.slice(from, from + batch) } });
    },
    (_, ids) => showToast(t('approvals.done', { count: ids.length })),
  );

  return (
    <>
      <ListScreen
        title={t('approvals.title')}
        back="/menu"
        pages={pages}
        header={
          <View className="gap-2">
            <Segmented
              value={status}
              onChange={setStatus}
              options={[
                { value: 'pending', label: t('approvals.pending') },
                { value: 'rejected', label: t('approvals.rejected') },
              ]}
            />
            {listed.length > 1 && (
              <Choice
                role="checkbox"
                label={t('approvals.selectAll')}
                checked={isAllSelected}
                onPress={() => setTicked(isAllSelected ? [] : listed)}
              />
            )}
          </View>
        }
        empty={
          <EmptyState
            icon={UserCheck}
            text={t('approvals.empty')}
            action={{ label: t('home.steps.invite'), onPress: () => router.navigate('/team') }}
          />
        }
        renderItem={(applicant) => (
          <ApplicantCard
            applicant={applicant}
            isSelected={selected.includes(applicant.id)}
            onSelect={(isSelected) =>
              setTicked(isSelected ? [...selected, applicant.id] : selected.filter((id) => id !== applicant.id))
            }
            onApprove={() => approve.mutate([applicant.id])}
            onReject={() => setRejecting(applicant)}
          />
        )}
        footer={
          selected.length > 0 ? (
            <Button
              label={t('approvals.approveMany', { count: selected.length })}
              busy={approve.isPending}
              onPress={() => approve.mutate(selected)}
            />
          ) : undefined
        }
      />
      {rejecting && <RejectionSheet applicant={rejecting} onClose={() => setRejecting(undefined)} />}
    </>
  );
}
