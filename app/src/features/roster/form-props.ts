import type { AccountDetails } from '@/core/api';

/** The props of a form that acts on one person, inside a sheet. */
export interface AccountFormProps {
  account: AccountDetails;
  onDone: () => void;
}
