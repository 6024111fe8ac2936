import { useState } from 'react';

import { limits, type Person } from '@/core/api';

const { max } = limits.TaskAssignment.memberIds;

/** The people ticked for a task or a recommendation. `people` is undefined until selecting starts. */
export function useSelection() {
  const [people, setPeople] = useState<Person[]>();
  const has = (person: Person) => Boolean(people?.some(({ id }) => id === person.id));
  const add = (more: Person[]) => setPeople([...(people ?? []), ...more.filter((one) => !has(one))].slice(0, max));
  return {
    people,
    has,
    add,
    toggle: (person: Person) => (has(person) ? setPeople(people?.filter(({ id }) => id !== person.id)) : add([person])),
    end: () => setPeople(undefined),
  };
}

export type Selection = ReturnType<typeof useSelection>;
