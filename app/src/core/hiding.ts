import type { Query } from '@tanstack/react-query';

import { operations } from './api/operations.gen';
import type { Input, OperationId } from './api/transport';
import type { DecisionInput, ReportInput } from './api/types.gen';
import { forgetOtherPeople, queryClient, showsOtherPeople } from './cache';

// What a write takes out of sight leaves the cache at once: the reads that would drop it may be slow, or never arrive.

/** A block leaves these as they are, although they name the person. */
const unaffected: OperationId[] = ['getConversation', 'listBlocks', 'getMyTeam'];

const readOf = ({ queryKey }: Query) => queryKey[0] as OperationId;

/** Staff's own lists go on showing what members no longer see. */
const isAffected = (query: Query) =>
  operations[readOf(query)].access === 'member' && !unaffected.includes(readOf(query));

const mentions = ({ queryKey, state }: Query, id: string) => JSON.stringify([queryKey, state.data]).includes(id);

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/** A reply without the rows that have this id, or whose author, peer or the like has it. */
function withoutRows(value: unknown, id: string): unknown {
  const hasId = (part: unknown) => isObject(part) && part.id === id;
  const goes = (row: unknown) => isObject(row) && [row, ...Object.values(row)].some(hasId);
  if (Array.isArray(value)) return value.filter((row) => !goes(row)).map((row) => withoutRows(row, id));
  if (!isObject(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, withoutRows(part, id)]));
}

/** Screens out of view that know of this thing are read anew. */
function forgetElsewhere({ id }: { id: string }) {
  void queryClient.resetQueries({ type: 'inactive', predicate: (query) => mentions(query, id) });
}

/** Lists lose the row and keep their place. */
function forgetItem({ id }: { id: string }) {
  const filter = { predicate: (query: Query) => isAffected(query) && mentions(query, id) };
  queryClient.setQueriesData(filter, (data) => withoutRows(data, id));
  void queryClient.resetQueries(filter);
  forgetElsewhere({ id });
}

function forgetEverywhere({ id }: { id: string }) {
  forgetItem({ id });
  // Some replies, such as notifications, speak of people and posts without their id.
  void forgetOtherPeople();
}

const forgetTarget = ({ targetId: id }: ReportInput | DecisionInput) => forgetEverywhere({ id });

function afterDecision({ body }: Input<'decide'>) {
  const isAboutAuthor = body.action === 'suspend' || body.action === 'hide_all';
  if (isAboutAuthor || body.action === 'hide' || body.alsoHide) forgetTarget(body);
  // Made from one item, the decision doesn't say whose others go with it.
  if (isAboutAuthor && body.targetType !== 'profile')
    void queryClient.resetQueries({ predicate: (query) => isAffected(query) && showsOtherPeople(query) });
}

const afterWrite: { [Id in OperationId]?: (input: Input<Id>) => void } = {
  block: forgetEverywhere,
  changeSponsor: forgetElsewhere,
  report: ({ body }) => forgetTarget(body),
  decide: afterDecision,
  deletePost: forgetItem,
  deleteComment: forgetItem,
  deleteTask: forgetItem,
  cancelTask: forgetItem,
  deleteGoal: forgetItem,
  deleteContact: forgetItem,
  deleteNote: forgetItem,
  deleteFolder: forgetItem,
  deleteResource: forgetItem,
  deleteReview: forgetElsewhere,
  removeCourse: forgetElsewhere,
  unpublishCourse: forgetElsewhere,
  removeLesson: forgetElsewhere,
  unpublishLesson: forgetElsewhere,
  removeVideo: forgetElsewhere,
  setEventState: forgetElsewhere,
};

export async function forgetHiddenBy<Id extends OperationId>(write: Id, input: Input<Id>) {
  const forget = afterWrite[write];
  if (!forget) return;
  // A reply on its way would bring it back. The screen in view starts its own reads again after any write.
  await queryClient.cancelQueries({ type: 'inactive' });
  forget(input);
}
