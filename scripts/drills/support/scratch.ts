import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isRoot } from '../../lib/environment.ts';

/** Under root, folders and Postgres are nobody's, so that a drill adds no user to the machine. */
export const unprivileged = isRoot ? { uid: 65534, gid: 65534 } : undefined;

/** An empty folder that goes with this process. */
export function scratchDir(parent = tmpdir()) {
  const folder = mkdtempSync(path.join(parent, 'ttc-drill-'));
  if (unprivileged) chownSync(folder, unprivileged.uid, unprivileged.gid);
  process.setMaxListeners(0).on('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}
