// The part of OpenAPI 3.1 that the server's document uses.

export interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  description?: string;
  enum?: (string | number)[];
  properties?: Record<string, Schema>;
  required?: string[];
  additionalProperties?: boolean | Schema;
  items?: Schema;
  oneOf?: Schema[];
  anyOf?: Schema[];
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  minimum?: number;
  maximum?: number;
}

interface Payload {
  required?: boolean;
  content?: Record<string, { schema?: Schema }>;
}

interface RawOperation {
  operationId: string;
  summary?: string;
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: Payload;
  responses: Record<string, Payload>;
  'x-access': string;
  'x-stream'?: boolean;
}

export interface Document {
  paths: Record<string, Record<string, RawOperation>>;
  components: { schemas: Record<string, Schema> };
}

export interface Operation {
  id: string;
  method: string;
  path: string;
  access: string;
  summary?: string;
  /** Path and query parameters side by side, and the JSON or file body under `body`. */
  input: Schema;
  /** The name of the reply's schema, unless the reply is empty. */
  output?: string;
  /** Whether the body or the reply is a file. */
  file?: 'sent' | 'received';
}

export interface Contract {
  schemas: Map<string, Schema>;
  operations: Operation[];
}

/** A type named Error would hide JavaScript's own. */
export const ERROR_SCHEMA = 'ApiErrorBody';
const localName = (name: string) => (name === 'Error' ? ERROR_SCHEMA : name);

export const referencedName = ($ref: string) => localName($ref.slice($ref.lastIndexOf('/') + 1));

export const typesOf = (schema: Schema) => [schema.type ?? []].flat();

/** The schema of the values, for an object that is used as a map. */
export const mapValues = ({ additionalProperties }: Schema) =>
  typeof additionalProperties === 'object' ? additionalProperties : undefined;

export function readContract(document: Document): Contract {
  const schemas = new Map(
    Object.entries(document.components.schemas).map(([name, schema]) => [localName(name), schema]),
  );
  const operations = Object.entries(document.paths)
    .flatMap(([path, methods]) => Object.entries(methods).map(([method, raw]) => ({ path, method, raw })))
    .filter(({ raw }) => !raw['x-stream'])
    .map(({ path, method, raw }) => ({
      id: raw.operationId,
      method: method.toUpperCase(),
      path,
      access: raw['x-access'],
      summary: raw.summary,
      input: inputOf(raw),
      output: outputOf(raw),
      file: fileOf(raw),
    }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  return { schemas, operations };
}

const jsonSchemaOf = (payload?: Payload) => payload?.content?.['application/json']?.schema;
const fileSchemaOf = (payload?: Payload) => payload?.content?.['application/octet-stream']?.schema;
const successOf = (raw: RawOperation) => Object.entries(raw.responses).find(([status]) => status.startsWith('2'))?.[1];

function fileOf(raw: RawOperation): Operation['file'] {
  if (fileSchemaOf(raw.requestBody)) return 'sent';
  return fileSchemaOf(successOf(raw)) && 'received';
}

function inputOf(raw: RawOperation): Schema {
  const fields = (raw.parameters ?? []).filter((parameter) => ['path', 'query'].includes(parameter.in));
  const body = jsonSchemaOf(raw.requestBody) ?? fileSchemaOf(raw.requestBody);
  if (body) fields.push({ name: 'body', in: 'body', required: raw.requestBody?.required, schema: body });
  return {
    type: 'object',
    properties: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])),
    required: fields.filter((field) => field.required).map((field) => field.name),
  };
}

function outputOf(raw: RawOperation): string | undefined {
  const schema = jsonSchemaOf(successOf(raw));
  if (!schema) return undefined;
  if (!schema.$ref) throw new Error(`${raw.operationId} must answer with a named struct, so that it can gain fields.`);
  return referencedName(schema.$ref);
}
