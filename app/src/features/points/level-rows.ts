import { ApiError } from '@/core/api/errors';
import type { Level } from '@/core/api/types.gen';
import { parseWholeNumber } from '@/ui/characters';

/** A level as it is typed. */
export type LevelRow = Omit<Level, 'minPoints'> & { minPoints: string };

export const rowsOf = (levels: Level[]): LevelRow[] =>
  levels.map((level) => ({ ...level, minPoints: String(level.minPoints) }));

/** Reads the typed thresholds, or names each one that is no whole number. */
export function levelsOf(rows: LevelRow[]) {
  const levels: Level[] = [];
  const fields: ApiError['fields'] = [];
  for (const [index, row] of rows.entries()) {
    const minPoints = parseWholeNumber(row.minPoints);
    if (minPoints === undefined) fields.push({ field: `items.${index}.minPoints`, code: 'out_of_range' });
    else levels.push({ ...row, minPoints });
  }
  if (fields.length > 0) throw new ApiError({ code: 'invalid', fields });
  return levels;
}
