import type { Contract, Schema } from './openapi.ts';

interface Bounds {
  min?: number;
  max?: number;
  /** The bounds of each element of a list. */
  items?: Bounds;
}

function boundsOf(schema: Schema): Bounds | undefined {
  const bounds = {
    min: schema.minLength ?? schema.minItems ?? schema.minimum,
    max: schema.maxLength ?? schema.maxItems ?? schema.maximum,
    items: schema.items && boundsOf(schema.items),
  };
  return Object.values(bounds).some((bound) => bound !== undefined) ? bounds : undefined;
}

/** The bounds on lengths, counts and numbers, by schema and field. */
export function limitsOf({ schemas }: Contract): Record<string, Record<string, Bounds>> {
  const limits: Record<string, Record<string, Bounds>> = {};
  for (const [name, schema] of schemas) {
    for (const [field, fieldSchema] of Object.entries(schema.properties ?? {})) {
      const bounds = boundsOf(fieldSchema);
      if (bounds) (limits[name] ??= {})[field] = bounds;
    }
  }
  return limits;
}
