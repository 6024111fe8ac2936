import type * as native from './video-network';

type Connection = EventTarget & { type?: string; effectiveType: string; saveData: boolean };

export const watchMetered: typeof native.watchMetered = (listener) => {
  const { connection } = navigator as { connection?: Connection };
  // Safari and Firefox don't tell, and there a phone is taken to be on mobile data.
  const report = () =>
    listener(
      connection
        ? connection.type === 'cellular' || connection.saveData || connection.effectiveType !== '4g'
        : Math.min(screen.width, screen.height) < 600,
    );
  report();
  connection?.addEventListener('change', report);
  return () => connection?.removeEventListener('change', report);
};
