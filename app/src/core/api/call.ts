import { currentAccessToken, renewAccessToken } from '../session/session';
import { hasCode } from './errors';
import { operations } from './operations.gen';
import { type Input, type OperationId, type Output, send } from './transport';

/** Calls an operation as the signed-in person. A 401 causes one shared refresh and one retry. */
export async function call<Id extends OperationId>(id: Id, input: Input<Id>): Promise<Output<Id>> {
  if (operations[id].access === 'public') return send(id, input);
  const token = await currentAccessToken();
  try {
    return await send(id, input, token);
  } catch (error) {
    if (!hasCode(error, 'unauthorized')) throw error;
    return send(id, input, await renewAccessToken(token));
  }
}
