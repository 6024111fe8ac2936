import { randomUUID } from 'node:crypto';

import { measureItemLayout } from '@shopify/flash-list/dist/recyclerview/utils/measureLayout';

import { launch, layOut, routes, screen, signIn, waitFor } from './support/phone';
import { applicant, conversation, course, member, theOwner, unique } from './support/team';

const world = {};

beforeAll(async () => {
  // Other tests add rows to the same lists, so rows are low enough for a whole page to be drawn.
  measureItemLayout.mockReturnValue({ x: 0, y: 0, width: 400, height: 25 });
  const owner = await theOwner();
  const leader = await member({ displayName: 'Lina Leader' });
  const { sponsorCode } = await leader.call('getMe');
  const [zoe, pest, pending] = await Promise.all([
    member({ displayName: 'Zoé Martin', sponsorCode }),
    member({ displayName: 'Paul Pest' }),
    applicant({ displayName: 'Nour Newcomer' }),
  ]);
  await zoe.call('updateMe', { body: { bio: 'Six years in the team' } });

  const questions = [{ prompt: 'What comes first?', options: ['Listening', 'Talking'], correctIndex: 0 }];
  const quiz = await course('Opening a call', [{ title: 'Listen first', questions }]);
  const work = await course('Following up', [{ title: 'Your list', instructions: 'Name ten people.' }]);
  const done = await course('First steps', [{ title: 'Welcome' }]);
  await zoe.create('submitAssignment', { text: 'My ten names' }, { id: work.lessons[0].id });
  await zoe.call('completeLesson', { id: done.lessons[0].id });
  const certificate = await zoe.call('getCertificate', { id: done.id });

  const post = await leader.create('createPost', { text: 'Ten orders this week' });
  await zoe.create('createComment', { text: 'Well done, Lina' }, { id: post.id });
  const spam = await pest.create('createPost', { text: 'Buy my other product' });
  await leader.call('report', { body: { targetType: 'post', targetId: spam.id, reason: 'spam' } });
  const decision = randomUUID();
  await owner.create('decide', {
    id: decision,
    action: 'warn',
    targetType: 'profile',
    targetId: zoe.id,
    reason: 'Mind the rules',
  });
  await zoe.call('block', { id: pest.id });

  const event = await owner.create('createEvent', {
    title: 'Monthly call',
    kind: 'meeting',
    videoLink: 'https://meet.example/1',
    date: '2097-03-12',
    time: '12:00',
    minutes: 60,
  });
  await zoe.call('bookEvent', { id: event.id });
  const folder = await owner.create('createFolder', { name: unique('Scripts') });
  await owner.create(
    'createResource',
    { kind: 'link', title: 'Price list', url: 'https://shop.example/' },
    { id: folder.id },
  );
  await zoe.create('createTask', { title: 'Call the supplier' });
  await zoe.create('createGoal', { title: 'Ten new clients', target: 10, deadline: '2099-01-01' });
  await leader.create('createNote', { text: 'Prefers mornings' }, { id: zoe.id });
  const contact = await zoe.create('createContact', {
    name: 'Hélène Weiß',
    phone: '+33612345678',
    note: 'Met at the fair',
  });
  const thread = await conversation(leader, zoe, 'See you on Tuesday');
  await owner.call('importMembers', { body: Buffer.from('Name,Email\nIvo Invited,ivo@team.example') });
  const [invitation] = (await owner.call('listInvitations', { q: 'ivo@' })).items;
  world.link = { token: (await owner.call('showInvitationLink', { id: invitation.id })).url.split('#')[1] };

  Object.assign(world, { owner, leader, zoe, pending, quiz, work, done, certificate, post, event, folder, contact });
  Object.assign(world, { thread: { id: thread }, decision: { id: decision } });
  Object.assign(world, { quizLesson: quiz.lessons[0], workLesson: work.lessons[0] });
});

/** For each route: who opens it, what it must show, and what its address names. */
const expected = {
  '/': ['zoe', 'Your level'],
  '/+not-found': ['nobody', 'Page not found'],
  '/account/devices': ['zoe', 'This device'],
  '/account/email': ['zoe', /You sign in with .*@team.example/],
  '/account/password': ['zoe', 'Current password'],
  '/blocked': ['zoe', 'Paul Pest'],
  '/board': ['zoe', /^Scripts/],
  '/board/[id]': ['zoe', 'Price list', 'folder'],
  '/calendar': ['zoe', 'Monthly call', undefined, '?month=2097-03'],
  '/certificates': ['zoe', 'First steps'],
  '/certificates/[id]': ['zoe', 'Zoé Martin', 'done'],
  '/claim': ['nobody', /Welcome, .?Ivo Invited/, 'link', '#[token]'],
  '/community': ['zoe', 'Ten orders this week'],
  '/community/leaderboard': ['zoe', /Zoé Martin/],
  '/community/members': ['zoe', 'Lina Leader'],
  '/contacts': ['zoe', 'Hélène Weiß'],
  '/contacts/[id]': ['zoe', 'Met at the fair', 'contact'],
  '/contacts/import': ['zoe', /vCard/],
  '/courses': ['zoe', 'Opening a call'],
  '/courses/[id]': ['zoe', 'Listen first', 'quiz'],
  '/decisions/[id]': ['zoe', /Mind the rules/, 'decision'],
  '/delete-account': ['zoe', 'Step 1 of 2'],
  '/events/[id]': ['zoe', 'Monthly call', 'event'],
  '/forgot-password': ['nobody', /Ask its owner for a code/],
  '/goals': ['zoe', 'Ten new clients'],
  '/lessons/[id]': ['zoe', 'The text of the lesson.', 'quizLesson'],
  '/lessons/[id]/assignment': ['zoe', 'My ten names', 'workLesson'],
  '/lessons/[id]/quiz': ['zoe', 'What comes first?', 'quizLesson'],
  '/members/[id]': ['leader', 'Six years in the team', 'zoe'],
  '/menu': ['zoe', 'Zoé Martin'],
  '/messages': ['zoe', /See you on Tuesday/],
  '/messages/[id]': ['zoe', 'See you on Tuesday', 'thread'],
  '/messages/new': ['zoe', 'Lina Leader'],
  '/notifications': ['zoe', /You earned the certificate for “.?First steps/],
  '/points': ['zoe', /\+.?50/],
  '/posts/[id]': ['zoe', 'Well done, Lina', 'post'],
  '/profile': ['zoe', 'My sponsor code'],
  '/rules': ['nobody', /income/i],
  '/settings': ['zoe', 'App lock'],
  '/setup': ['nobody', 'Join the team', undefined, '#a-used-link'],
  '/sign-in': ['nobody', 'Password'],
  '/sign-up': ['nobody', 'Create my account'],
  '/staff/approvals': ['owner', 'Nour Newcomer'],
  '/staff/audit': ['owner', /^By .?Nadia/],
  '/staff/board': ['owner', /^Scripts/],
  '/staff/board/[id]': ['owner', 'Price list', 'folder'],
  '/staff/courses': ['owner', 'Opening a call'],
  '/staff/courses/[id]': ['owner', 'Listen first', 'quiz'],
  '/staff/dashboard': ['owner', /lesson by lesson/],
  '/staff/decisions': ['owner', /Mind the rules/],
  '/staff/events/[id]': ['owner', { value: 'Monthly call' }, 'event'],
  '/staff/events/[id]/bookings': ['owner', 'Zoé Martin', 'event'],
  '/staff/events/new': ['owner', 'Title'],
  '/staff/grading': ['owner', /Zoé Martin/],
  '/staff/import': ['owner', 'Check the preview'],
  '/staff/invitations': ['owner', 'Ivo Invited'],
  '/staff/lessons/[id]': ['owner', { value: 'Listen first' }, 'quizLesson'],
  '/staff/levels': ['owner', { value: /^[1-9]\d+$/ }],
  '/staff/members': ['owner', /@team.example/],
  '/staff/reports': ['owner', /Buy my other product/],
  '/staff/safety': ['owner', { value: /income/i }],
  '/staff/team': ['owner', { value: 'Team Horizon' }],
  '/tasks': ['zoe', 'Call the supplier'],
  '/team': ['leader', /Zoé Martin/],
  '/team/[id]': ['leader', 'Prefers mornings', 'zoe'],
  '/upline': ['zoe', /Lina Leader/],
  '/verify/[serial]': ['nobody', 'Zoé Martin', 'certificate'],
  '/waiting': ['pending', /Thank you, .?Nour Newcomer/],
  '/welcome': ['nobody', 'Team Horizon'],
};

test('every route of the folder is listed here', () => {
  const screens = routes.keys().filter((file) => !/_layout|\+native-intent/.test(file));
  const paths = screens.map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
  expect(paths.sort()).toEqual(Object.keys(expected).sort());
});

test.each(Object.entries(expected))('%s', async (route, [who, content, subject, ending = '']) => {
  if (who !== 'nobody') await signIn(world[who]);
  await launch((route + ending).replace(/\[(\w+)]/, (_, name) => world[subject][name]));
  await waitFor(async () => {
    await layOut();
    const found = content.value ? screen.queryAllByDisplayValue(content.value) : screen.queryAllByText(content);
    expect(found.length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText(/^Loading/).length).toBe(0);
  });
  expect(screen.queryAllByRole('button', { name: 'Retry' }).length).toBe(0);
});
