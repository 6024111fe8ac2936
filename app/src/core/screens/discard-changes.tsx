import { Button } from '@/ui/button';

import { useI18n } from '../i18n';

interface DiscardChangesProps {
  form: { isChanged: boolean; isSending: boolean; discard: () => void };
  onDone: () => void;
}

/** Closing a sheet keeps its draft. This is the way to drop it. */
export function DiscardChanges({ form, onDone }: DiscardChangesProps) {
  const { t } = useI18n();
  function discard() {
    form.discard();
    onDone();
  }
  return (
    form.isChanged && <Button kind="ghost" label={t('draft.discard')} disabled={form.isSending} onPress={discard} />
  );
}
