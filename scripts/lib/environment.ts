import path from 'node:path';
import { fromRoot, toolsDir } from './paths.ts';

export const isRoot = process.getuid?.() === 0;

/** Started as root, the server becomes an unprivileged user, who may be unable to enter the checkout. */
export const serverToolsDir = isRoot ? '/opt/ttc-tools' : toolsDir;

/** Puts the project's own programs first on PATH, for this process and all that it starts. */
export function useProjectEnvironment() {
  process.env.PATH = [
    path.dirname(process.execPath),
    fromRoot('node_modules/.bin'),
    path.join(toolsDir, 'bin'),
    ...['go', 'golangci-lint', 'seaweedfs'].map((tool) => path.join(toolsDir, tool, 'bin')),
    process.env.PATH,
    ...['postgresql', 'ffmpeg'].map((tool) => path.join(serverToolsDir, tool, 'bin')),
  ].join(path.delimiter);
  process.env.EXPO_OFFLINE ??= '1';
  process.env.EXPO_NO_TELEMETRY ??= '1';
  process.env.GOTOOLCHAIN = 'local';
  delete process.env.GOROOT;
}
