import { useRef } from 'react';

import { useForm } from '@/core/form';
import { useI18n } from '@/core/i18n';
import { showToast } from '@/ui/toast';

/**
 * The form of a course or lesson. Its draft holds the version that it started from,
 * so even one that is days old cannot overwrite a colleague's work unasked.
 */
export function useEditor<Values extends { version: number }>(options: Parameters<typeof useForm<Values>>[0]) {
  const { t } = useI18n();
  const afterSave = useRef<() => void>(undefined);
  const form = useForm<Values>({
    ...options,
    submit: async (values) => {
      await options.submit(values);
      if (afterSave.current) afterSave.current();
      else showToast(t('common.saved'));
    },
  });

  function saveThen(next?: () => void) {
    afterSave.current = next;
    form.send();
  }

  const send = () => saveThen();
  const latestVersion = options.initial.version;

  return {
    ...form,
    send,
    saveThen,
    field: (name: Parameters<typeof form.field>[0]) => ({
      ...form.field(name),
      onSubmit: send,
    }),
    isOutdated: !form.isSending && form.values.version < latestVersion,
    overwrite: () => form.set('version', latestVersion),
  };
}

export type Editor<Values extends { version: number }> = ReturnType<typeof useEditor<Values>>;
