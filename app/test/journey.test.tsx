import { randomUUID } from 'node:crypto';

import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

const patiently = { timeout: 60_000 };

test('a recruit signs up and waits', async () => {
  await renderRouter('./src/app');
  jest.useRealTimers();
  await fireEvent.press(await screen.findByText('Join the team', {}, patiently));
  await fireEvent.changeText(await screen.findByLabelText('Your name', {}, patiently), 'Zoé Martin');
  await fireEvent.changeText(screen.getByLabelText('Email'), `${randomUUID()}@team.example`);
  await fireEvent.changeText(screen.getByLabelText('Password'), 'violet walrus juggles 41 teapots');
  await fireEvent.press(screen.getByText('I accept the community rules'));
  await fireEvent.press(screen.getByText('Create my account'));
  expect(await screen.findByText('Waiting for approval', {}, patiently)).toBeOnTheScreen();
});
