import path from 'node:path';
import { Failure } from '../lib/run.ts';

/** Writes the worker that keeps the app's own files for a start without a connection. It never keeps an API reply. */
export async function writeServiceWorker(folder: string) {
  // Imported late, since it is one of the npm packages that set-up installs.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The HEIC decoder is as large as all the rest, and few people need it.
    globIgnores: ['sw.js', 'metadata.json', '**/heic-to-*.js', '**/*.{br,gz}'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [/^\/app\//],
    // A new build takes over once it is wholly downloaded. An open tab reloads when it misses an old script.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Failure(`The app would not open offline.\n${warnings.join('\n')}`);
}
