import type { AuditEntry } from '@/core/api';
import { hasMessage } from '@/core/i18n';
import type { MessageKey } from '@/locales';

/** The most exact words for an entry. An operation without any of its own gets those of its kind. */
export const wordingOf = ({ operation, choice, kind }: Pick<AuditEntry, 'operation' | 'choice' | 'kind'>): MessageKey =>
  [`deed.${operation}.${choice}`, `deed.${operation}`, `audit.other.${kind}`].find(hasMessage) ?? 'audit.other.change';
