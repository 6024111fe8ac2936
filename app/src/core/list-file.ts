import { pickDocuments, type PickedDocument, readDocument } from '@/platform/documents';
import { showToast } from '@/ui/toast';

import { ApiError, hasCode } from './api';
import { describeError, describeFieldError } from './i18n/errors';
import { translate } from './i18n/language';

// The server's limit. Checking it here saves sending the file.
const maxBytes = 20 << 20;

/** Lets the person choose a list to import. It may be of any type, since programs label such files in many ways. */
export const chooseList = (onChosen: (file: PickedDocument) => void) =>
  void pickDocuments({}).then(
    ([file]) => file && onChosen(file),
    (error: unknown) => showToast(describeError(error), 'danger'),
  );

export async function readList(file: PickedDocument) {
  if (file.size > maxBytes) throw new ApiError({ code: 'too_large' });
  return readDocument(file);
}

/** Why a whole list was refused. */
export function describeRefusal(error: unknown) {
  if (hasCode(error, 'too_large')) return translate('import.tooLarge');
  const fault = error instanceof ApiError ? error.fields[0] : undefined;
  if (!fault) return describeError(error);
  return translate('import.stopped', { line: fault.field.replace('line.', ''), cause: describeFieldError(fault.code) });
}
