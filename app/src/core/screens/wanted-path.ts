import { atom } from 'jotai';

/** Where a link led someone who was signed out, until they have signed in and got there. */
export const wantedPathAtom = atom('/');
