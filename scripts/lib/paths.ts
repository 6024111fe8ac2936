import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '../..');
export const fromRoot = (...parts: string[]) => path.join(root, ...parts);

export const appDir = fromRoot('app');
export const serverDir = fromRoot('server');
export const toolsDir = fromRoot('.tools');
export const serverBinary = fromRoot('build/ttc');
export const packagedProgram = fromRoot('build/package/ttc');
export const webDir = fromRoot('build/web');

/** npm runs scripts from the project's root, but people mean paths from where they typed. */
export const typedIn = process.env.INIT_CWD ?? process.cwd();
export const fromUser = (typed: string) => path.resolve(typedIn, typed);
