import { randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { shareAsync } from 'expo-sharing';
import { I18nManager } from 'react-native';

import {
  button,
  filesOnDisk,
  go,
  launch,
  layOut,
  network,
  press,
  saved,
  screen,
  see,
  signIn,
  tick,
  type,
  waitFor,
} from './support/phone';
import { conversation, course, member, password, theOwner, unique } from './support/team';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

async function openAs(path) {
  const person = await member();
  await signIn(person);
  await launch(path);
  return person;
}

test('Intl has only the parts that Hermes has, and the app’s own additions', async () => {
  await launch();
  await see('Join the team');
  expect(Intl.PluralRules.polyfilled && Intl.RelativeTimeFormat.polyfilled).toBe(true);
  expect(Intl.ListFormat).toBeUndefined();
});

test('a recruit signs up, waits, and gets in once approved', async () => {
  const name = unique('Zoé');
  await launch();
  await press('Join the team');
  await type('Your name', name);
  await type('Email', `${randomUUID()}@team.example`);
  await type('Password', password);
  await tick('I accept the community rules');
  await press('Create my account');
  await see('Waiting for approval');
  const owner = await theOwner();
  const { items } = await owner.call('listApplicants', { limit: 100 });
  await owner.call('approveMember', { id: items.find(({ displayName }) => displayName === name).id });
  await press('Check again');
  await see(/^Hello, /);
});

test('a member signs in, passes a quiz and shares the certificate, whose picture does not stay', async () => {
  const questions = [{ prompt: 'What comes first?', options: ['Listening', 'Talking'], correctIndex: 0 }];
  const { id } = await course(unique('Selling'), [{ title: 'The first call', questions }]);
  const { email } = await member();
  await launch('/sign-in');
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
  await see(/^Hello, /);
  await go(`/courses/${id}`);
  await press('Start the course');
  await see('The text of the lesson.');
  await press('Mark done');
  await tick('Talking', 'radio');
  await press('Submit answers');
  await see('Not passed');
  await press('Retry');
  await tick('Listening', 'radio');
  await press('Submit answers');
  await see('Quiz passed');

  await go(`/certificates/${id}`);
  await button('Share');
  await layOut();
  await see('Awarded to');
  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(filesOnDisk()).toEqual([shareAsync.mock.lastCall[0]]);
  await launch();
  await see(/^Hello, /);
  expect(filesOnDisk()).toEqual([]);
});

test('a post’s photo survives a restart, leaves the phone once sent, and the post is liked', async () => {
  const text = unique('First order');
  const person = await openAs('/community');
  await press('New post');
  await type('Your post', text);
  await press('Add a photo');
  await press('Remove the photo');
  await waitFor(() => expect(filesOnDisk()).toEqual([]));
  await press('Add a photo');
  await button('Remove the photo');
  await saved('draft/post');

  await launch('/community');
  await press('New post');
  await button('Remove the photo');
  expect(filesOnDisk()).toEqual([expect.stringContaining('/draft-photos/')]);
  await press('Publish');
  await waitFor(() => expect(filesOnDisk()).toEqual([]));
  const [post] = (await person.call('listPosts', { q: text })).items;
  expect((await fetch(post.imageUrl)).status).toBe(200);

  await launch(`/posts/${post.id}`);
  await press('Like (0)');
  await button('Unlike (1)');
  await waitFor(async () => expect(await person.call('getPost', { id: post.id })).toMatchObject({ likeCount: 1 }));
});

test('a message arrives through the socket, and is answered', async () => {
  const [ana, ben] = await Promise.all([member(), member()]);
  const id = await conversation(ben, ana, 'Are you there?');
  await signIn(ana);
  await launch(`/messages/${id}`);
  await see('Are you there?');
  await type('Message', 'مرحبا Zoom غدا!');
  await press('Send');
  await screen.findByLabelText('Sent');
  await ben.create('sendMessage', { text: 'Tomorrow, then' }, { id });
  // Well before the 30 s poll.
  await screen.findByText('Tomorrow, then', {}, { timeout: 10_000 });
  expect((await ben.call('listMessages', { id })).items.map(({ text }) => text)).toContain('مرحبا Zoom غدا!');
});

test('a task is added and ticked', async () => {
  const person = await openAs('/tasks');
  await press('Add task');
  await type('What needs doing?', 'Call Zoé');
  await press('Save');
  await tick('Call Zoé');
  await waitFor(async () => expect((await person.call('listTasks', { done: true })).items).toHaveLength(1));
});

test('an app that is too old says so, and keeps the sign-in', async () => {
  const versions = new Set();
  await openAs('/tasks');
  await see('No tasks yet.');
  network.through = (url, init) => {
    versions.add(init.headers['X-App-Version']);
    return Promise.resolve(new Response('{"code":"update_required"}', { status: 426 }));
  };
  await launch('/tasks');
  await see('Please update the app');
  expect(screen.queryByText('No tasks yet.')).toBeNull();
  expect([...versions]).toEqual([require('../app.json').expo.version]);
  network.through = network.direct;
  await press('Retry');
  await see('No tasks yet.');
});

test('only a change of direction reloads, once, and the sign-in and drafts stay', async () => {
  jest.spyOn(I18nManager, 'forceRTL');
  const person = await openAs('/profile');
  await type('About me', 'Half a thought');
  await go('/settings');
  await press(/^Language/);
  await tick('Français', 'radio');
  await see('Langue');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  await press(/^Langue/);
  await tick('العربية', 'radio');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
  expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(true);

  // This phone refuses the direction, which must not start a loop.
  await act(() => person.create('createPost', { text: unique('Two points') }));
  await launch('/');
  await see(/نقطتان/);
  await go('/profile');
  await screen.findByDisplayValue('Half a thought');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
