import { ERROR_SCHEMA, mapValues, referencedName, typesOf, type Contract, type Schema } from './openapi.ts';

const BYTES = 'Uint8Array<ArrayBuffer>';

const docComment = (text?: string) => (text ? `/** ${text.replaceAll('*/', '* /')} */\n` : '');

function typeOf(schema: Schema): string {
  if (schema.$ref) return referencedName(schema.$ref);
  const choices = schema.oneOf ?? schema.anyOf;
  if (choices) return choices.map(typeOf).join(' | ');
  return (
    typesOf(schema)
      .map((type) => singleType(type, schema))
      .join(' | ') || 'unknown'
  );
}

function singleType(type: string, schema: Schema): string {
  if (type === 'null') return type;
  if (schema.format === 'binary') return BYTES;
  if (schema.enum) return schema.enum.map((value) => JSON.stringify(value)).join(' | ');
  if (type === 'array') return `(${typeOf(schema.items ?? {})})[]`;
  if (type === 'object') return objectType(schema);
  return type === 'integer' ? 'number' : type;
}

function objectType(schema: Schema): string {
  const values = mapValues(schema);
  if (values) return `Record<string, ${typeOf(values)}>`;
  const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => {
    const mark = schema.required?.includes(name) ? '' : '?';
    return `${docComment(field.description)}${JSON.stringify(name)}${mark}: ${typeOf(field)};`;
  });
  return fields.length > 0 ? `{\n${fields.join('\n')}\n}` : 'Record<string, never>';
}

export function typesSource({ schemas, operations }: Contract): string {
  const signatures = operations.map(
    ({ id, summary, input, output, file }) =>
      `${docComment(summary)}${id}: {\ninput: ${objectType(input)};\noutput: ${file === 'received' ? BYTES : (output ?? 'void')};\n};`,
  );
  return [
    ...[...schemas].map(
      ([name, schema]) => `${docComment(schema.description)}export type ${name} = ${typeOf(schema)};`,
    ),
    `export type ErrorCode = ${ERROR_SCHEMA}['code'];`,
    `export type FieldErrorCode = FieldError['code'];`,
    `export interface Operations {\n${signatures.join('\n')}\n}`,
  ].join('\n\n');
}
