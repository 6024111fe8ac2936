import { usePreventRemove } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { upload } from '@/core/api';
import { describeError, useI18n } from '@/core/i18n';
import { usePhotoChoice } from '@/core/photo-choice';
import { confirm } from '@/ui/confirm';

/** Picks a cover and sends it at once, so that a draft need only hold its key. */
export function useCoverUpload(onSent: (key: string) => void) {
  const { t } = useI18n();
  const { choose, isReading } = usePhotoChoice();
  const [percent, setPercent] = useState<number>();
  const [sent, setSent] = useState<{ key: string; uri: string }>();
  const [failure, setFailure] = useState<unknown>();
  const transfer = useRef<AbortController>(undefined);

  useEffect(() => () => transfer.current?.abort(), []);

  async function askToLeave(leave: () => void) {
    const question = { title: t('editor.upload.leave'), message: t('editor.upload.leave.effect') };
    if (!(await confirm({ ...question, action: t('editor.upload.leave.anyway'), danger: true }))) return;
    setPercent(undefined);
    leave();
  }
  usePreventRemove(percent !== undefined, ({ repeat }) => void askToLeave(repeat));

  async function run() {
    const controller = new AbortController();
    setFailure(undefined);
    try {
      const [file] = await choose(1);
      if (!file) return;
      transfer.current = controller;
      setPercent(0);
      const key = await upload('cover', file, {
        signal: controller.signal,
        onProgress: (done) => setPercent(Math.floor(done * 100)),
      });
      if (controller.signal.aborted) return;
      setSent({ key, uri: file.uri });
      onSent(key);
    } catch (error) {
      if (!controller.signal.aborted) setFailure(error);
    } finally {
      setPercent(undefined);
    }
  }

  return {
    percent,
    sent,
    isReading,
    isRunning: isReading || percent !== undefined,
    error: failure ? describeError(failure) : undefined,
    start: () => void run(),
    cancel: () => transfer.current?.abort(),
  };
}
