import assert from 'node:assert/strict';
import { test } from 'node:test';
import { schemaScope } from 'arktype/schema';
import { limitsOf } from './limits.ts';
import { readContract } from './openapi.ts';
import { clientSources } from './sources.ts';
import { responseDefinitions } from './validators.ts';

const ref = (name) => ({ $ref: `#/components/schemas/${name}` });
const json = (schema) => ({ content: { 'application/json': { schema } } });
const object = (properties, required = Object.keys(properties)) => ({ type: 'object', properties, required });

const document = {
  paths: {
    '/notes/{id}': {
      put: {
        operationId: 'saveNote',
        'x-access': 'member',
        parameters: [
          { name: 'id', in: 'path', required: true, schema: { type: 'string' } },
          { name: 'limit', in: 'query', schema: { type: 'integer' } },
          { name: 'Origin', in: 'header', schema: { type: 'string' } },
        ],
        requestBody: { required: true, ...json(ref('NoteInput')) },
        responses: { 200: json(ref('Note')), default: json(ref('Error')) },
      },
      delete: { operationId: 'deleteNote', 'x-access': 'staff', responses: { 204: {} } },
    },
    '/files': { get: { operationId: 'download', 'x-access': 'public', 'x-stream': true, responses: { '2XX': {} } } },
  },
  components: {
    schemas: {
      Error: object(
        { code: { type: 'string', enum: ['forbidden'] }, fields: { type: 'array', items: ref('FieldError') } },
        ['code'],
      ),
      FieldError: object({ code: { type: 'string', enum: ['required'] } }),
      NoteInput: object({
        title: { type: 'string', minLength: 2, maxLength: 60 },
        stars: { type: 'integer', minimum: 0, maximum: 5 },
        tags: { type: 'array', maxItems: 3, items: { type: 'string', maxLength: 10 } },
        free: { type: 'string' },
      }),
      Note: object(
        {
          title: { type: 'string', maxLength: 2 },
          state: { type: 'string', enum: ['draft', 'live'] },
          pinned: { type: 'boolean' },
          grade: { type: ['integer', 'null'] },
          counts: { type: 'object', additionalProperties: { type: 'integer' } },
          replies: { type: 'array', items: ref('Note') },
        },
        ['title', 'state'],
      ),
    },
  },
};
const contract = readContract(document);

test('validators accept what a newer server may send, and refuse wrong shapes', () => {
  const types = schemaScope(responseDefinitions(contract)).export();
  const accepts = (note) => types.Note.allows(note);
  const note = { title: '😀😀', state: 'draft' };

  assert.deepEqual(Object.keys(types), ['ApiErrorBody', 'FieldError', 'Note']);
  assert.ok(accepts({ ...note, state: 'archived', addedLater: 1, grade: null, counts: { a: 1 }, replies: [note] }));
  assert.ok(accepts({ ...note, pinned: false, grade: 3 }));
  assert.ok(!accepts(null));
  assert.ok(!accepts({ state: 'draft' }));
  assert.ok(!accepts({ ...note, pinned: 0 }));
  assert.ok(!accepts({ ...note, grade: '1' }));
  assert.ok(!accepts({ ...note, counts: { a: 'one' } }));
  assert.ok(!accepts({ ...note, replies: [{}] }));
});

test('limits come from lengths, counts and numbers', () => {
  assert.deepEqual(JSON.parse(JSON.stringify(limitsOf(contract).NoteInput)), {
    title: { min: 2, max: 60 },
    stars: { min: 0, max: 5 },
    tags: { max: 3, items: { max: 10 } },
  });
});

test('operations have flat inputs, and streams are left out', async () => {
  const files = await clientSources(document);
  const source = (name) => files.get(`app/src/core/api/${name}.gen.ts`).replace(/\s+/g, ' ');

  assert.match(
    source('types'),
    /saveNote: { input: { id: string; limit\?: number; body: NoteInput; }; output: Note; }/,
  );
  assert.match(source('types'), /deleteNote: { input: Record<string, never>; output: void; }/);
  assert.match(source('types'), /state: 'draft' \| 'live'; pinned\?: boolean; grade\?: number \| null;/);
  assert.match(
    source('operations'),
    /saveNote: { method: 'PUT', path: '\/notes\/{id}', access: 'member', output: 'Note' }/,
  );
  assert.doesNotMatch(source('types') + source('operations'), /download/);
});
