import { format, resolveConfig } from 'prettier';
import { fromRoot } from '../lib/paths.ts';
import { limitsOf } from './limits.ts';
import { readContract, type Document } from './openapi.ts';
import { typesSource } from './types.ts';
import { responseDefinitions } from './validators.ts';

const HEADER = '// Generated from api/openapi.json by `npm run generate`. Do not edit.\n\n';

const constant = (name: string, value: unknown) => `export const ${name} = ${JSON.stringify(value)} as const;`;

/** The text of the app's API client, by path from the project's root. */
export async function clientSources(document: Document): Promise<Map<string, string>> {
  const contract = readContract(document);
  const routes = contract.operations.map(
    ({ id, method, path, access, output, file }) => [id, { method, path, access, output, file }] as const,
  );
  const sources = {
    types: typesSource(contract),
    operations: constant('operations', Object.fromEntries(routes)),
    limits: constant('limits', limitsOf(contract)),
    validators: constant('definitions', responseDefinitions(contract)),
  };
  const files = new Map<string, string>();
  for (const [name, source] of Object.entries(sources)) {
    const file = `app/src/core/api/${name}.gen.ts`;
    const style = await resolveConfig(fromRoot(file));
    files.set(file, await format(HEADER + source, { ...style, plugins: [], parser: 'typescript' }));
  }
  return files;
}
