import { globSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { Api } from '../../scripts/lib/api.ts';
import { fromRoot } from '../../scripts/lib/paths.ts';
import { signInByCookie } from './cookie.ts';

const DEMO_PASSWORD = 'try the demo team';

export const VISITORS = ['nobody', 'pending', 'member', 'leader', 'owner'] as const;
export type Visitor = (typeof VISITORS)[number];

const routes = globSync('**/*.tsx', { cwd: fromRoot('app/src/app') })
  .filter((file) => !file.endsWith('_layout.tsx'))
  .map((file) => `/${file}`.replaceAll(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();

function visitorOf(route: string): Visitor {
  if (/^\/(\+not-found|welcome|sign-|setup|forgot-|verify|claim)/.test(route)) return 'nobody';
  if (route === '/waiting') return 'pending';
  if (route.startsWith('/staff')) return 'owner';
  return route.startsWith('/team') ? 'leader' : 'member';
}

async function signInToDemo(origin: string, visitor: Visitor) {
  const body = { email: `${visitor}@demo.example`, password: DEMO_PASSWORD };
  const { accessToken, profileId } = await new Api(origin).call('signIn', { body });
  return { ...body, id: profileId, api: new Api(origin, accessToken) };
}

/** The item of the demo that a route's address names. */
async function subjectOf(route: string, api: Api): Promise<string | undefined> {
  const first = async (list: Promise<{ items: { id: string }[] }>) => (await list).items[0]?.id;
  const course = async () => api.call('getCourse', { id: (await first(api.call('listCourses', {}))) ?? '' });
  const lesson = async (has: 'hasVideo' | 'hasQuiz' | 'hasAssignment') =>
    (await course()).lessons.find((found) => found[has])?.id;
  const certificate = async () => (await api.call('listCertificates', {})).items[0];
  const subjects: Record<string, () => Promise<string | undefined>> = {
    quiz: () => lesson('hasQuiz'),
    assignment: () => lesson('hasAssignment'),
    lessons: () => lesson('hasVideo'),
    courses: async () => (await course()).id,
    certificates: async () => (await certificate())?.courseId,
    verify: async () => (await certificate())?.serial,
    board: () => first(api.call('listFolders', {})),
    contacts: () => first(api.call('listContacts', {})),
    events: async () => (await api.call('getHome', {})).nextEvent?.id,
    members: () => first(api.call('listMembers', {})),
    messages: () => first(api.call('listConversations', {})),
    posts: async () => (await api.call('listPosts', {})).items.find((post) => post.commentCount > 1)?.id,
    team: () => first(api.call('listAttention', {})),
    async decisions() {
      const owner = await signInToDemo(api.origin, 'owner');
      const [id, targetId] = [crypto.randomUUID(), (await api.call('getMe', {})).id];
      await owner.api.call('decide', {
        body: { id, action: 'warn', targetType: 'profile', targetId, reason: 'Pas de promesse de revenus.' },
      });
      return id;
    },
  };
  return Object.entries(subjects).find(([part]) => route.split('/').includes(part))?.[1]();
}

/** Opens each of a visitor's screens on a demo server, and gives its route once it has loaded. */
export async function* tour(page: Page, origin: string, visitor: Visitor, only = /./) {
  const stops = routes.filter((route) => visitorOf(route) === visitor && only.test(route));
  const person = visitor === 'nobody' || stops.length === 0 ? undefined : await signInToDemo(origin, visitor);
  if (person) await signInByCookie(page, person);
  for (const route of stops) {
    const subject = route.includes('[')
      ? await subjectOf(route, (person ?? (await signInToDemo(origin, 'member'))).api)
      : '';
    if (subject === undefined) throw new Error(`The demo has nothing to show at ${route}.`);
    await page.goto(`${origin}/app${route.replace(/\[\w+]/, subject)}`, { waitUntil: 'networkidle' });
    await page.locator('h1').first().waitFor();
    await page.locator('[role=progressbar]:not([aria-valuenow])').first().waitFor({ state: 'hidden' });
    yield route;
  }
}
