import type { ServerStatus } from '@/core/api';
import { hasMessage, useI18n } from '@/core/i18n';
import { Notice } from '@/ui/notice';

/** What needs doing, the most urgent first. */
export function Warnings({ backup, disk }: ServerStatus) {
  const { t, format } = useI18n();
  const failure = `server.failed.${backup.failure}`;
  return (
    <>
      {disk?.isLow && <Notice tone="danger" text={t('server.disk.low')} />}
      {backup.failedAt ? (
        <Notice
          tone="danger"
          text={t(hasMessage(failure) ? failure : 'server.failed.other', { date: format.dateTime(backup.failedAt) })}
        />
      ) : (
        backup.isDaily && backup.isOverdue && <Notice tone="danger" text={t('server.backup.overdue')} />
      )}
      {backup.lostFiles > 0 && (
        <Notice tone="danger" text={t('server.backup.lost', { number: format.number(backup.lostFiles) })} />
      )}
      {!backup.isDaily && <Notice tone="gold" text={t('server.backup.off')} />}
      {backup.isDaily && !backup.isElsewhere && <Notice tone="gold" text={t('server.backup.sameDisk')} />}
      {backup.isKeyUnseen && <Notice tone="gold" text={t('server.key.unseen')} />}
    </>
  );
}
