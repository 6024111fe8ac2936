import { withNewest, withOlder } from './history';

const pageSize = 5;

function pageOf(thread, cursor = Infinity) {
  const rest = thread.filter(({ position }) => position < Number(cursor)).reverse();
  const items = rest.slice(0, pageSize);
  return { items, nextCursor: rest.length > pageSize ? String(items.at(-1).position) : undefined };
}

test.each([1, 2, 3, 4, 5])('with seed %i, nothing is missed or shown twice', (seed) => {
  const below = (limit) => (seed = (seed * 48271) % 2147483647) % limit;
  const thread = [];
  let position = 0;
  let shown = pageOf(thread);
  let asked;
  let longest = 0;
  for (let step = 0; step < 300; step++) {
    // Hidden messages leave holes in the positions.
    for (let count = below(10) ? below(3) : below(12); count > 0; count--)
      thread.push({ position: (position += below(8) ? 1 : 2) });
    shown = withNewest(shown, pageOf(thread));
    if (asked) shown = withOlder(shown, asked, pageOf(thread, asked));
    asked = below(3) ? undefined : shown.nextCursor;

    expect(shown.items).toEqual([...thread].reverse().slice(0, shown.items.length));
    expect(Boolean(shown.nextCursor)).toBe(shown.items.length < thread.length);
    longest = Math.max(longest, shown.items.length);
  }
  expect(longest).toBeGreaterThan(4 * pageSize);
});
