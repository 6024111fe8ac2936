import { isolate, useI18n } from '@/core/i18n';
import { useRead } from '@/core/queries';
import { Notice } from '@/ui/notice';

/** Tells a member of the reset codes that the owner issued for their account. */
export function IssuedCodes() {
  const { t, format } = useI18n();
  return useRead('listIssuedCodes', {}).data?.items.map(({ issuerName, issuedAt, usedAt }) => (
    <Notice
      key={issuedAt}
      text={t(usedAt ? 'issued.used' : 'issued.unused', {
        name: isolate(issuerName || t('owner.name')),
        date: format.dateTime(usedAt ?? issuedAt),
      })}
    />
  ));
}
