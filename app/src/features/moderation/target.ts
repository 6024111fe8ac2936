import type { Person, ReportInput } from '@/core/api';

/** Something that a member wrote, or their profile. */
export interface Target {
  kind: ReportInput['targetType'];
  id: string;
  author: Person;
  /** Called once the reader no longer sees it, to leave its screen. */
  onGone?: () => void;
}
