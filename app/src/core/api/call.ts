import { onlineManager } from '@tanstack/react-query';

import { currentAccessToken, renewAccessToken } from '../session/session';
import { ApiError, hasCode } from './errors';
import { operations } from './operations.gen';
import { type Input, type OperationId, type Output, send } from './transport';

/** Calls an operation as the signed-in person. A 401 causes one shared refresh and one retry. */
export async function call<Id extends OperationId>(id: Id, input: Input<Id>): Promise<Output<Id>> {
  // Buttons are disabled offline. This also stops a send by the Enter key, a swipe or a menu.
  if (operations[id].method !== 'GET' && !onlineManager.isOnline()) throw new ApiError({ code: 'offline' });
  if (operations[id].access === 'public') return send(id, input);
  const token = await currentAccessToken();
  try {
    return await send(id, input, token);
  } catch (error) {
    if (!hasCode(error, 'unauthorized')) throw error;
    return send(id, input, await renewAccessToken(token));
  }
}
