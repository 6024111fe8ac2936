import { onlineManager } from '@tanstack/react-query';

import { forgetHiddenBy } from '../hiding';
import { currentAccessToken, renewAccessToken } from '../session/session';
import { ApiError, hasCode } from './errors';
import { operations } from './operations.gen';
import { type Input, type OperationId, type Output, send } from './transport';

/** A 401 causes one shared refresh and one retry. */
async function sendSignedIn<Id extends OperationId>(id: Id, input: Input<Id>) {
  const token = await currentAccessToken();
  try {
    return await send(id, input, token);
  } catch (error) {
    if (!hasCode(error, 'unauthorized')) throw error;
    return send(id, input, await renewAccessToken(token));
  }
}

/** Calls an operation as the signed-in person. */
export async function call<Id extends OperationId>(id: Id, input: Input<Id>): Promise<Output<Id>> {
  // Buttons are disabled offline. This also stops a send by the Enter key, a swipe or a menu.
  if (operations[id].method !== 'GET' && !onlineManager.isOnline()) throw new ApiError({ code: 'offline' });
  if (operations[id].access === 'public') return send(id, input);
  const output = await sendSignedIn(id, input);
  await forgetHiddenBy(id, input);
  return output;
}
