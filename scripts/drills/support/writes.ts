import { randomUUID } from 'node:crypto';
import type { Api } from '../../lib/api.ts';

export interface Member {
  id: string;
  email: string;
  api: Api;
  conversationId: string;
  goalId: string;
  lessonsDone: number;
}

/** What the members' writes refer to. */
export interface Stage {
  ownerId: string;
  lessonIds: string[];
  postIds: string[];
  photo: { mimeType: string; buffer: Buffer };
}

/** Each table that is written, with the SQL for the id by which a write knows its row. */
export const rowIds = {
  posts: 'id',
  comments: 'id',
  likes: "post_id || ' ' || profile_id",
  messages: 'id',
  tasks: 'id',
  contacts: 'id',
  goal_steps: 'id',
  lesson_progress: "lesson_id || ' ' || profile_id",
};
export type Table = keyof typeof rowIds;

type Write = (member: Member, stage: Stage) => { table: Table; id: string; send: () => Promise<unknown> };

const text = 'Bonjour, مرحبا 😀';

function creating(table: Table, send: (id: string) => Promise<unknown>) {
  const id = randomUUID();
  return { table, id, send: () => send(id) };
}

// Everyone turns to the newest post, so that their writes meet.
const newestPost = ({ postIds }: Stage) => postIds.at(-1) ?? '';

export const writes: Write[] = [
  ({ api }, stage) => {
    let imageKey: string | undefined;
    return creating('posts', async (id) => {
      imageKey ??= await api.upload('post', stage.photo);
      await api.call('createPost', { body: { id, text, imageKey } });
      stage.postIds.push(id);
    });
  },
  ({ api, conversationId }) =>
    creating('messages', (id) => api.call('sendMessage', { id: conversationId, body: { id, text } })),
  (member, stage) => {
    const id = newestPost(stage);
    return { table: 'likes', id: `${id} ${member.id}`, send: () => member.api.call('likePost', { id }) };
  },
  ({ api }) => creating('tasks', (id) => api.call('createTask', { body: { id, title: text } })),
  ({ api }, stage) => {
    const postId = newestPost(stage);
    return creating('comments', (id) => api.call('createComment', { id: postId, body: { id, text } }));
  },
  ({ api }) => creating('contacts', (id) => api.call('createContact', { body: { id, name: id } })),
  ({ api, goalId }) => creating('goal_steps', (id) => api.call('stepGoal', { id: goalId, body: { id } })),
  (member, { lessonIds }) => {
    const id = lessonIds[member.lessonsDone++ % lessonIds.length] ?? '';
    return {
      table: 'lesson_progress',
      id: `${id} ${member.id}`,
      send: () => member.api.call('completeLesson', { id }),
    };
  },
];
