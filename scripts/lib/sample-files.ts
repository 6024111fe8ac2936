import { mkdtempDisposable, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { run } from './run.ts';

/** Has the shape that Playwright's `setFiles` and `Api.upload` both take. */
async function draw(name: string, mimeType: string, options: string) {
  const folder = await mkdtempDisposable(path.join(tmpdir(), 'ttc-'));
  try {
    await run('ffmpeg', ['-loglevel', 'error', '-f', 'lavfi', ...options.split(' '), name], { cwd: folder.path });
    return { name, mimeType, buffer: await readFile(path.join(folder.path, name)) };
  } finally {
    await folder.remove();
  }
}

/** A JPEG of a test pattern, by default as large as a phone's photo. */
export const samplePhoto = (width = 4032, height = 3024) =>
  draw('photo.jpg', 'image/jpeg', `-i testsrc2=size=${width}x${height} -frames:v 1 -q:v 3`);

/** An H.264 MP4 with sound. */
export const sampleVideo = (seconds = 3) =>
  draw(
    'video.mp4',
    'video/mp4',
    `-i testsrc2=size=640x360 -f lavfi -i sine -t ${seconds} -c:v h264 -pix_fmt yuv420p -c:a aac`,
  );

/** A video of noise, which stays large however it is compressed. */
export const noisyVideo = (seconds: number, size: string, framesPerSecond: number) =>
  draw(
    'noise.mp4',
    'video/mp4',
    `-i testsrc2=size=${size}:rate=${framesPerSecond},noise=c0s=60:c0f=t -t ${seconds} -c:v h264 -preset ultrafast -crf 30`,
  );
