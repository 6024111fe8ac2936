import { forgetDocuments } from '@/platform/documents';
import { forgetPickedFiles } from '@/platform/files';
import { forgetPictures } from '@/platform/picture';
import { forgetCaptures } from '@/platform/share';
import { storage } from '@/platform/storage';
import { vault } from '@/platform/vault';

/** The storage key of something that belongs to one account, and goes when it signs out. */
export const privateKey = (profileId: string, name: string) => `private/${profileId}/${name}`;

let owner: string | null = null;
let changes: Promise<unknown> = Promise.resolve();

const belongsTo = (profileId: string | null, key: string) =>
  profileId !== null && key.startsWith(privateKey(profileId, ''));

// Sealing takes time, so changes wait their turn. One that fails, on a full disk, leaves its value in memory alone.
const inTurn = (change: () => Promise<unknown>) => (changes = changes.then(change).catch(() => undefined));

async function read(key: string) {
  await changes;
  const sealed = await storage.getItem(key).catch(() => null);
  return sealed === null ? null : vault.unseal(sealed);
}

/** What an account keeps on the device, encrypted on phones. What cannot be read counts as absent. */
export const privateStorage = {
  /** Only this account writes from now on, so that nothing comes back after a sign-out. */
  openFor: (profileId: string | null) => void (owner = profileId),
  read,
  async readAll(prefix: string) {
    await changes;
    const keys = (await storage.keys()).filter((key) => key.startsWith(prefix));
    return Promise.all(keys.map(async (key) => [key, await read(key)] as const));
  },
  write: (key: string, text: string) =>
    inTurn(async () => belongsTo(owner, key) && storage.setItem(key, await vault.seal(text))),
  remove: (key: string) => inTurn(() => storage.removeItem(key)),
};

function forgetFiles(drafts: string[]) {
  forgetPickedFiles(drafts);
  forgetDocuments();
  forgetCaptures();
}

/** Erases the files that picking and sharing left behind, but for the photos of this account's drafts. */
export async function forgetLooseFiles(profileId: string) {
  forgetFiles((await privateStorage.readAll(privateKey(profileId, 'draft/'))).map(([, draft]) => draft ?? ''));
}

/** Erases what anyone but this account left on the device. */
export async function forgetOthers(profileId: string | null) {
  await changes;
  const keys = (await storage.keys()).filter((key) => key.startsWith('private/') && !belongsTo(profileId, key));
  if (keys.length === 0 && profileId) return;
  // The keys go last, so that a wipe that was cut short is finished at the next launch.
  await forgetPictures();
  forgetFiles([]);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
