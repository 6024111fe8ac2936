import './jitless';

// Without arktype's parser, which generated schemas don't need. This layer may change in any release: keep it pinned.
import { rootSchema, schemaScope } from 'arktype/schema';

import { definitions } from './validators.gen';

// Typed loosely on purpose: the generated types already describe these shapes, and inferring them again is slow.
const schemas = schemaScope(definitions as object);

export const matchesSchema = (name: string, data: unknown) => schemas.resolveRoot(name).allows(data);

export interface Bounds {
  min?: number;
  max?: number;
}

/** Which bound a length or a number breaks. */
export function brokenBound(size: number, { min, max }: Bounds) {
  if (min !== undefined && !rootSchema({ domain: 'number', min }).allows(size)) return 'min';
  if (max !== undefined && !rootSchema({ domain: 'number', max }).allows(size)) return 'max';
  return undefined;
}
