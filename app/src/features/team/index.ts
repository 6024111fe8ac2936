export { AttentionRow } from './attention-row';
export { useCoaching } from './coaching';
