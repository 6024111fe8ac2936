import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { View } from 'react-native';

import { type BackupStatus, call, type DiskStatus } from '@/core/api';
import { useI18n } from '@/core/i18n';
import { useIsOnline, useRead, useWrite } from '@/core/queries';
import { Loaded } from '@/core/screens/loaded';
import { useMe } from '@/core/session/me';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { RecoveryKeySheet } from './recovery-key-sheet';
import { Warnings } from './warnings';

const pollMs = 2000;
const gigabyte = 2 ** 30;

/** Backups and disk space for staff, and the recovery key for the owner. */
export function ServerStatus() {
  const { t } = useI18n();
  const isOwner = useMe()?.isOwner;
  const [isWatching, setIsWatching] = useState(false);
  const query = useRead('getServerStatus', {}, { refetchInterval: isWatching ? pollMs : undefined });
  const isRequested = query.data?.backup.isRequested ?? false;
  if (isWatching !== isRequested) setIsWatching(isRequested);
  return (
    <View className="gap-3">
      <Text variant="title">{t('server.title')}</Text>
      <Loaded query={query}>
        {({ backup, disk }) => (
          <>
            <Warnings backup={backup} disk={disk} />
            <Card flush className="py-1.5">
              <LastBackup backup={backup} />
              {disk && <FreeDisk disk={disk} />}
              {isOwner && <OwnerActions isRequested={isRequested} />}
            </Card>
          </>
        )}
      </Loaded>
    </View>
  );
}

function LastBackup({ backup: { succeededAt } }: { backup: BackupStatus }) {
  const { t, format } = useI18n();
  const subtitle = succeededAt ? format.dateTime(succeededAt) : t('server.backup.none');
  return <ListRow icon={DatabaseBackup} title={t('server.backup')} subtitle={subtitle} />;
}

function FreeDisk({ disk }: { disk: DiskStatus }) {
  const { t, format } = useI18n();
  const sizes = { free: format.number(disk.freeBytes / gigabyte), total: format.number(disk.totalBytes / gigabyte) };
  return <ListRow icon={HardDrive} title={t('server.disk')} subtitle={t('server.disk.free', sizes)} />;
}

function OwnerActions({ isRequested }: { isRequested: boolean }) {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const [showsKey, setShowsKey] = useState(false);
  const request = useWrite(() => call('requestBackup', {}));
  return (
    <View className="flex-row flex-wrap gap-2 px-4 py-2.5">
      <Button
        kind="secondary"
        className="grow"
        label={t(isRequested ? 'server.backup.running' : 'server.backup.now')}
        busy={isRequested || request.isPending}
        disabled={!isOnline}
        onPress={request.mutate}
      />
      <Button
        kind="secondary"
        className="grow"
        icon={KeyRound}
        label={t('server.key')}
        onPress={() => setShowsKey(true)}
      />
      <RecoveryKeySheet isOpen={showsKey} onClose={() => setShowsKey(false)} />
    </View>
  );
}
