import { useState } from 'react';

import type { FollowNote, Person } from '@/core/api';

import { NoteSheet } from './note-sheet';
import { RecommendSheet } from './recommend-sheet';
import { AssignSheet } from './assign-sheet';

type Opened = { sheet: 'task' | 'course'; people: Person[] } | { sheet: 'note'; person: Person; note?: FollowNote };

/** What a leader can do for people. Render `sheets` beside the list, since a row may go while its sheet is open. */
export function useCoaching(onDone?: () => void) {
  const [opened, setOpened] = useState<Opened>();
  const onClose = () => setOpened(undefined);
  const onSent = () => {
    onClose();
    onDone?.();
  };
  return {
    assign: (people: Person[]) => setOpened({ sheet: 'task', people }),
    recommend: (people: Person[]) => setOpened({ sheet: 'course', people }),
    note: (person: Person, note?: FollowNote) => setOpened({ sheet: 'note', person, note }),
    sheets: (
      <>
        {opened?.sheet === 'task' && <AssignSheet people={opened.people} onClose={onClose} onSent={onSent} />}
        {opened?.sheet === 'course' && <RecommendSheet people={opened.people} onClose={onClose} onSent={onSent} />}
        {opened?.sheet === 'note' && <NoteSheet person={opened.person} note={opened.note} onClose={onClose} />}
      </>
    ),
  };
}

export type Coaching = ReturnType<typeof useCoaching>;
