import type { UnitId } from '../units';
import { INCOMPLETE_UNIT_PATTERN, UNIT_PATTERNS, type UnitPattern } from './unitPatterns';

/** `start` and `end` are the indexes of the unit's spelling in the searched text. */
export type UnitMatch = { unitId: UnitId | 'unsupported'; start: number; end: number };

// At most one word lies between a number and its unit, and "to" introduces a target unit.
const GAP_AFTER_NUMBER = /^[^a-z]*(?:(?!to\b|into\b)[a-z]+[^a-z]+)?$/i;
const GAP_BEFORE_NUMBER = /^[\s)\]"':=.−-]*(?:(?:is|was|of) [\s−-]*)?$/i;

/** Returns the first match of each pattern, ordered by index. */
function findMatches(text: string, patterns: UnitPattern[]): UnitMatch[] {
  return patterns
    .flatMap(([unitId, pattern]) => {
      const match = pattern.exec(text);
      return match ? [{ unitId, start: match.index, end: match.index + match[0].length }] : [];
    })
    .sort((left, right) => left.start - right.start);
}

/** Finds the unit in the text that follows a number. `suffix` has no leading space. */
export function findUnitAfterNumber(suffix: string): UnitMatch | undefined {
  return findMatches(suffix, [...UNIT_PATTERNS, ['unsupported', INCOMPLETE_UNIT_PATTERN]]).find(
    match => GAP_AFTER_NUMBER.test(suffix.slice(0, match.start)),
  );
}

/** Finds a unit that labels the number after it, as in "Pressure (kPa): 220". */
export function findUnitBeforeNumber(prefix: string): UnitMatch | undefined {
  return findMatches(prefix, UNIT_PATTERNS).find(match =>
    GAP_BEFORE_NUMBER.test(prefix.slice(match.end)),
  );
}
