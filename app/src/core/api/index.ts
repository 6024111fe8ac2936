export { call } from './call';
export { ApiError, hasCode } from './errors';
export { limits } from './limits.gen';
export type { Input, OperationId, Output } from './transport';
export type * from './types.gen';
export { choosePhotos, upload } from './upload';
