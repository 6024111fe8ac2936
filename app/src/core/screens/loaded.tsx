import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Skeleton } from '@/ui/skeleton';

import { hasCode } from '../api/errors';
import { describeError, useI18n } from '../i18n';
import { useIsOnline } from '../queries';

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** All that a read shows besides its data: a skeleton, a failure, or a banner over what was cached. */
export function ReadState({ query }: { query: Query<unknown> }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const retry = { label: t('common.retry'), onPress: () => void query.refetch() };

  if (query.data !== undefined) {
    if (!isOnline) return <Notice text={t('common.offlineCopy')} />;
    return query.error ? <Notice tone="danger" text={describeError(query.error)} action={retry} /> : null;
  }
  if (query.error || !isOnline) {
    return (
      <View role="alert">
        <EmptyState
          icon={!isOnline || hasCode(query.error, 'unreachable') ? WifiOff : CircleAlert}
          text={isOnline ? describeError(query.error) : t('phone.notLoaded')}
          action={retry}
        />
      </View>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-4">
      <Skeleton className="h-40" />
      <Skeleton className="h-20" />
      <Skeleton className="h-20" />
    </View>
  );
}

export function Loaded<Data>({ query, children }: { query: Query<Data>; children: (data: Data) => ReactNode }) {
  return (
    <>
      <ReadState query={query} />
      {query.data !== undefined && children(query.data)}
    </>
  );
}
