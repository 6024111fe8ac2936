import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';

import { restoreAccent } from '@/core/accent';
import { restoreLanguage } from '@/core/i18n';
import { restoreSession } from '@/core/session/session';
import { loadFonts } from '@/platform/fonts';
import { stayInstalled } from '@/platform/release';

void SplashScreen.preventAutoHideAsync();

/** Whether the language, the look and the remembered account are in place. None of them waits for the API. */
export function useStartUp() {
  const [outcome, setOutcome] = useState<'ready' | Error>();
  useEffect(() => {
    void Promise.all([restoreLanguage(), restoreAccent(), restoreSession(), loadFonts()])
      .then(
        () => setOutcome('ready'),
        (cause: unknown) => setOutcome(new Error('The app could not start', { cause })),
      )
      .finally(SplashScreen.hide)
      .finally(stayInstalled);
  }, []);
  if (outcome instanceof Error) throw outcome;
  return outcome === 'ready';
}
