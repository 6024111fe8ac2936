import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';

import { act } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';

import { picker } from '@/platform/testing/media-modules';

import { filesOnDisk, launch, press, screen, see, signIn, tick, waitFor } from './support/phone';
import { course, member, theOwner, unique } from './support/team';

// Metro gives phones the client's browser half, which needs an XMLHttpRequest that the presets lack.
jest.mock('tus-js-client', () => jest.requireActual('../../node_modules/tus-js-client/lib.es5/node'));

const VideoPlayer = createVideoPlayer(null).constructor;
const loads = jest.spyOn(VideoPlayer.prototype, 'applySource');
const player = () => loads.mock.contexts.at(-1);

// The package's stand-in has no clock and never fails, so these play the native player's part.
const report = (event, state) => act(() => Object.assign(player(), state).emit(event, state));
if (Platform.OS === 'ios') {
  const speed = Object.getOwnPropertyDescriptor(VideoPlayer.prototype, 'playbackRate');
  Object.defineProperty(VideoPlayer.prototype, 'playbackRate', {
    set(rate) {
      speed.set.call(this, rate);
      this.playing = true;
    },
  });
}

async function filmOnThePhone() {
  const bytes = execFileSync(
    'ffmpeg',
    '-v error -f lavfi -i testsrc2=size=64x36:rate=1 -t 60 -f matroska -'.split(' '),
  );
  new Directory(Paths.cache, 'ImagePicker').create({ idempotent: true });
  const file = new File(Paths.cache, 'ImagePicker', 'copy.mkv');
  file.create();
  await file.write(new Uint8Array(bytes));
  jest
    .spyOn(picker, 'launchImageLibraryAsync')
    .mockResolvedValueOnce({ assets: [{ uri: file.uri, fileName: 'VID_1.mkv' }] });
  return createHash('sha256').update(bytes).digest('hex');
}

test('a video goes from one phone’s library to another’s player, which keeps its place through a failure', async () => {
  const [owner, viewer] = await Promise.all([theOwner(), member()]);
  const { id } = (await course(unique('Filmed'), [{ title: 'Welcome' }])).lessons[0];
  await signIn(owner);
  await launch(`/staff/lessons/${id}`);
  await see('Choose a video');
  const checksum = await filmOnThePhone();
  await press('Choose a video');
  await see('Ready');
  expect((await owner.call('getStaffVideo', { id })).current).toMatchObject({ name: 'VID_1.mkv', sha256: checksum });
  await waitFor(() => expect(filesOnDisk()).toEqual([]));

  await owner.call('saveCaptions', {
    id,
    language: 'en',
    body: Buffer.from('1\n00:00:29,000 --> 00:00:31,000\nListen first'),
  });
  const video = await viewer.call('getVideo', { id });
  await viewer.call('saveVideoPosition', { id: video.id, body: { seconds: 12 } });
  await signIn(viewer);
  await launch(`/lessons/${id}`);
  await press('Speed: 1×');
  await tick('1.5×', 'radio');
  // The stand-in for the network doesn't say that it is free.
  const source = { uri: expect.stringContaining(new URL(video.smallUrl).pathname) };
  await waitFor(() => expect(player()).toMatchObject({ source, currentTime: 12, playbackRate: 1.5, playing: false }));

  await press('Resume at 0:12');
  await report('timeUpdate', { currentTime: 30 });
  await press('Full screen');
  await see('Listen first');
  await press('Exit full screen');

  await report('statusChange', { status: 'error', currentTime: 0, playing: false });
  await waitFor(() => expect(player()).toMatchObject({ source, currentTime: 30, playing: true }));
  await report('statusChange', { status: 'readyToPlay' });
  await report('timeUpdate', { currentTime: 40 });
  expect(screen.queryByText('Listen first')).toBeNull();
  await act(() => player().pause());
  await waitFor(async () => expect((await viewer.call('getVideo', { id })).position).toBe(40));
});
