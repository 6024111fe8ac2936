export { expect } from '@playwright/test';
export { PASSWORD } from '../../scripts/lib/api.ts';
export { samplePhoto, sampleVideo } from '../../scripts/lib/sample-files.ts';
export { barriers } from './barriers.ts';
export { signInByCookie } from './cookie.ts';
export { test } from './fixtures.ts';
export { button, field, link, open, shown } from './pages.ts';
export { holdPhotos } from './photos.ts';
export { quizOf, Team, type Person } from './team.ts';

export const LAPTOP = { width: 1280, height: 800 };
