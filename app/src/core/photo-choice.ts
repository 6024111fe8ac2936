import { useState } from 'react';

import { showToast } from '@/ui/toast';

import { choosePhotos } from './api';
import { describeError } from './i18n/errors';

/** Photos for a form. Shrinking them can take many seconds, so pass `isReading` to the form as `isWaiting`. */
export function usePhotoChoice() {
  const [isReading, setIsReading] = useState(false);

  /** Gives none after a cancel, or a failure that it has shown. */
  async function choose(limit: number) {
    setIsReading(true);
    try {
      return await choosePhotos(limit);
    } catch (failure) {
      showToast(describeError(failure), 'danger');
      return [];
    } finally {
      setIsReading(false);
    }
  }

  return { choose, isReading };
}

export type PhotoChoice = ReturnType<typeof usePhotoChoice>;
