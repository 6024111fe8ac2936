import { existsSync, globSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { webDir } from '../lib/paths.ts';
import { Failure } from '../lib/run.ts';
import { unlessCurrent } from '../lib/step.ts';
import { expoExport } from './expo.ts';
import { writeServiceWorker } from './service-worker.ts';

const BROTLI_QUALITY = 10;

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** Writes the .br and .gz files that the server sends to browsers that accept them. */
async function writeCompressedTwins(folder: string) {
  const files = globSync('**/*.{js,css,html,json,svg,ttf,ico,wasm,webmanifest}', { cwd: folder });
  await Promise.all(
    files.map(async (name) => {
      const file = path.join(folder, name);
      const bytes = await readFile(file);
      await writeFile(
        `${file}.br`,
        await brotli(bytes, { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY } }),
      );
      await writeFile(`${file}.gz`, await gzip(bytes, { level: zlib.constants.Z_BEST_COMPRESSION }));
    }),
  );
}

export async function buildWeb(out = webDir) {
  if (existsSync(out) && readdirSync(out).length > 0 && !existsSync(path.join(out, '_expo'))) {
    throw new Failure(`${out} holds other files, which a build would replace. Choose an empty or new folder.`);
  }
  const inputs = {
    files: ['app/**', 'app/.env*', 'package-lock.json', 'scripts/builds/{web,service-worker}.ts'],
    except: ['app/{node_modules,android,ios,dist,coverage}', 'app/expo-env.d.ts', '**/*.test.*'],
    settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  };
  await unlessCurrent({ title: 'Building the browser app', inputs, output: out }, async () => {
    // Made aside, so that a failed build leaves the last good one in place.
    const fresh = `${out}.new-${process.pid}`;
    const discard = () => rmSync(fresh, { recursive: true, force: true });
    process.once('exit', discard);
    await expoExport(fresh, '--platform', 'web');
    await writeServiceWorker(fresh);
    await writeCompressedTwins(fresh);
    rmSync(out, { recursive: true, force: true });
    renameSync(fresh, out);
  });
}
