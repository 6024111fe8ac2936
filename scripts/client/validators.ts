import type { RootSchema } from 'arktype/schema';
import { ERROR_SCHEMA, mapValues, referencedName, typesOf, type Contract, type Schema } from './openapi.ts';

/**
 * The arktype scope of everything that the server answers. Phones update late, so it accepts new fields and
 * new enum values. It has no lengths, which arktype counts in UTF-16 units and the server in code points.
 */
export function responseDefinitions({ schemas, operations }: Contract): Record<string, RootSchema> {
  // Grows while it is walked, as definitions name further schemas.
  const needed = new Set([ERROR_SCHEMA, ...operations.flatMap((operation) => operation.output ?? [])]);

  function define(schema: Schema): RootSchema {
    if (schema.$ref) {
      const name = referencedName(schema.$ref);
      needed.add(name);
      return `$${name}`;
    }
    const choices = (schema.oneOf ?? schema.anyOf)?.map(define) ?? typesOf(schema).map((type) => single(type, schema));
    // An array is a union, and an empty object allows anything.
    return choices.length > 1 ? choices.flat() : (choices[0] ?? {});
  }

  function single(type: string, schema: Schema): RootSchema {
    if (type === 'string') return 'string';
    if (type === 'integer' || type === 'number') return 'number';
    if (type === 'boolean') return [{ unit: false }, { unit: true }];
    if (type === 'null') return { unit: null };
    if (type === 'array') return { proto: 'Array', sequence: { variadic: define(schema.items ?? {}) } };
    const values = mapValues(schema);
    if (values) return { domain: 'object', index: [{ signature: 'string', value: define(values) }] };
    const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => ({ key, value: define(field) }));
    return {
      domain: 'object',
      ...Object.groupBy(fields, ({ key }) => (schema.required?.includes(key) ? 'required' : 'optional')),
    };
  }

  const definitions: [string, RootSchema][] = [];
  for (const name of needed) {
    const schema = schemas.get(name);
    if (!schema) throw new Error(`The OpenAPI document has no schema named ${name}.`);
    definitions.push([name, define(schema)]);
  }
  return Object.fromEntries(definitions.sort(([a], [b]) => (a < b ? -1 : 1)));
}
