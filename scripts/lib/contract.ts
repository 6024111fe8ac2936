import { readFileSync } from 'node:fs';
import type { Document } from '../client/openapi.ts';
import { fromRoot } from './paths.ts';

export const readDocument = () => JSON.parse(readFileSync(fromRoot('api/openapi.json'), 'utf8')) as Document;
