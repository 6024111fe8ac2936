import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share-2';

import { ApiError, call, type Resource } from '@/core/api';
import { describeError, useI18n } from '@/core/i18n';
import { copyText } from '@/platform/clipboard';
import { fileNameOf } from '@/platform/file-name';
import { openPdf } from '@/platform/pdf';
import { shareFile, sharesFilesByDownload } from '@/platform/share';
import { showToast } from '@/ui/toast';

const showFailure = (error: unknown) => showToast(describeError(error), 'danger');

// The link in the list may have expired while the device slept.
const freshLink = async ({ id }: Resource) => (await call('getResource', { id })).url ?? '';

async function download(resource: Resource) {
  const link = await freshLink(resource);
  try {
    const reply = await fetch(link);
    if (!reply.ok) throw ApiError.fromReply(reply.status, await reply.text());
    return new Uint8Array(await reply.arrayBuffer());
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError({ code: 'unreachable' });
  }
}

export const readPdf = (resource: Resource) => void openPdf(freshLink(resource)).catch(showFailure);

/** The props of a button that hands an image or a PDF to the share sheet. */
export function useShareButton(resource: Resource) {
  const { t } = useI18n();
  const [ending, contentType] = resource.kind === 'pdf' ? ['pdf', 'application/pdf'] : ['jpg', 'image/jpeg'];
  const share = useMutation({
    mutationFn: async () => shareFile(fileNameOf(resource.title, ending), contentType, await download(resource)),
    onError: showFailure,
  });
  return {
    icon: sharesFilesByDownload ? Download : Share,
    label: t(sharesFilesByDownload ? 'board.download' : 'board.share'),
    busy: share.isPending,
    onPress: () => share.mutate(),
  };
}

export function useCopy() {
  const { t } = useI18n();
  return (text: string) =>
    void copyText(text).then((isCopied) =>
      isCopied ? showToast(t('board.copied')) : showToast(t('board.copyFailed'), 'danger'),
    );
}
