import './jitless';

import { scope, type } from 'arktype';

import { definitions } from './validators.gen';

// Typed loosely on purpose: the generated types already describe these shapes, and inferring them again is slow.
const schemas = scope(definitions as object) as unknown as { type: (name: string) => (data: unknown) => unknown };
const compiled = new Map<string, (data: unknown) => unknown>();

export function matchesSchema(name: string, data: unknown) {
  const validator = compiled.get(name) ?? schemas.type(name);
  compiled.set(name, validator);
  return !(validator(data) instanceof type.errors);
}

export interface Bounds {
  min?: number;
  max?: number;
}

/** Which bound a length or a number breaks. */
export function brokenBound(size: number, { min, max }: Bounds) {
  if (min !== undefined && !type.number.atLeast(min).allows(size)) return 'min';
  if (max !== undefined && !type.number.atMost(max).allows(size)) return 'max';
  return undefined;
}
