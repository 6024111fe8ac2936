import { useRef, useState } from 'react';

import { call, hasCode, type Lesson, limits, upload } from '@/core/api';
import { useForm } from '@/core/form';
import { usePhotoChoice } from '@/core/photo-choice';
import { refreshScreen, setRead } from '@/core/queries';
import { useSendId } from '@/core/send-id';

import type { Photo } from './assignment-photos';

export function useAssignmentForm({ id, assignment }: Lesson, onSent: () => void) {
  const withId = useSendId();
  const choice = usePhotoChoice();
  // A retry sends only the photos that didn't get through.
  const uploaded = useRef(new Map<string, string>());
  const [sentShares, setSentShares] = useState<Record<string, number>>({});

  async function keyOf(photo: Photo) {
    if (typeof photo === 'string') return photo;
    const onProgress = (share: number) => setSentShares((shares) => ({ ...shares, [photo.uri]: share }));
    const key = uploaded.current.get(photo.uri) ?? (await upload('assignment', photo, { onProgress }));
    uploaded.current.set(photo.uri, key);
    return key;
  }

  const form = useForm<{ text: string; photos: Photo[] }>({
    initial: { text: assignment?.text ?? '', photos: assignment?.imageKeys ?? [] },
    limits: limits.AssignmentAnswer,
    draft: `assignment/${id}`,
    isWaiting: choice.isReading,
    async submit({ text, photos }) {
      const body = { text, imageKeys: await Promise.all(photos.map(keyOf)) };
      try {
        const after = await withId(body, (handIn) => call('submitAssignment', { id, body: { id: handIn, ...body } }));
        setRead('getLesson', { id }, after);
        uploaded.current.clear();
        onSent();
      } catch (error) {
        // The server erases uploads that stay unattached for a day.
        if (hasCode(error, 'invalid')) uploaded.current.clear();
        if (hasCode(error, 'already_graded')) void refreshScreen();
        throw error;
      }
    },
  });

  const shares = form.values.photos.flatMap((photo) => (typeof photo === 'string' ? [] : (sentShares[photo.uri] ?? 0)));
  const isUploading = form.isSending && shares.length > 0;
  return {
    ...form,
    photoEditing: form.isSending ? undefined : { ...choice, onChange: (photos: Photo[]) => form.set('photos', photos) },
    uploadPercent: isUploading ? (100 * shares.reduce((sum, share) => sum + share)) / shares.length : undefined,
  };
}
