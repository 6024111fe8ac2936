import { ERROR_SCHEMA, mapValues, referencedName, typesOf, type Contract, type Schema } from './openapi.ts';

/** An arktype definition: an expression, a tuple expression or an object. */
type Definition = string | Definition[] | { [key: string]: Definition };

const either = (a: Definition, b: Definition): Definition =>
  typeof a === 'string' && typeof b === 'string' ? `${a} | ${b}` : [a, '|', b];

function arrayOf(item: Definition): Definition {
  if (typeof item !== 'string') return [item, '[]'];
  return item.includes('|') ? `(${item})[]` : `${item}[]`;
}

/**
 * The arktype scope of everything that the server answers. Phones update late, so it accepts new fields and
 * new enum values. It has no lengths, which arktype counts in UTF-16 units and the server in code points.
 */
export function responseDefinitions({ schemas, operations }: Contract): Record<string, Definition> {
  // Grows while it is walked, as definitions name further schemas.
  const needed = new Set([ERROR_SCHEMA, ...operations.flatMap((operation) => operation.output ?? [])]);

  function define(schema: Schema): Definition {
    if (schema.$ref) {
      const name = referencedName(schema.$ref);
      needed.add(name);
      return name;
    }
    const choices = (schema.oneOf ?? schema.anyOf)?.map(define) ?? typesOf(schema).map((type) => single(type, schema));
    return choices.length > 0 ? choices.reduce(either) : 'unknown';
  }

  function single(type: string, schema: Schema): Definition {
    if (type === 'array') return arrayOf(define(schema.items ?? {}));
    if (type !== 'object') return type === 'integer' ? 'number' : type;
    const values = mapValues(schema);
    if (values) return { '[string]': define(values) };
    return Object.fromEntries(
      Object.entries(schema.properties ?? {}).map(([name, field]) => [
        schema.required?.includes(name) ? name : `${name}?`,
        define(field),
      ]),
    );
  }

  const definitions: [string, Definition][] = [];
  for (const name of needed) {
    const schema = schemas.get(name);
    if (!schema) throw new Error(`The OpenAPI document has no schema named ${name}.`);
    definitions.push([name, define(schema)]);
  }
  return Object.fromEntries(definitions.sort(([a], [b]) => (a < b ? -1 : 1)));
}
