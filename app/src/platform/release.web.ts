import type * as native from './release';

// The server hands out the browser app itself, so it is never too old.
export const versionHeaders: typeof native.versionHeaders = {};
export const storeUrl: typeof native.storeUrl = undefined;

const reloadedForKey = 'reloaded-for';

// Absent over plain HTTP, where the app works online alone.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
let latestWorker = workers?.controller;
let isReplaced = false;

workers?.addEventListener('controllerchange', () => {
  isReplaced ||= Boolean(latestWorker);
  latestWorker = workers.controller;
});

/** A tab left open over an update asks for scripts that are gone. It reloads only then, and drafts are on disk. */
async function reloadIfGone(script: string) {
  const isGone = isReplaced || (await fetch(script, { method: 'HEAD' }).catch(() => undefined))?.status === 404;
  if (!isGone || sessionStorage.getItem(reloadedForKey) === script) return;
  sessionStorage.setItem(reloadedForKey, script);
  location.reload();
}

addEventListener('error', ({ target }) => target instanceof HTMLScriptElement && void reloadIfGone(target.src), true);

async function install() {
  const registration = await workers?.register('/app/sw.js');
  // An installed app may go for weeks without the navigation at which browsers look for a new worker.
  await registration?.update();
}

export const stayInstalled: typeof native.stayInstalled = () => {
  if (__DEV__) return;
  // Offline this fails, and is tried again when the app next comes into view.
  const check = () => void (document.hidden || install().catch(() => undefined));
  document.addEventListener('visibilitychange', check);
  // The first screen's own downloads go first.
  setTimeout(check, 2000);
};
