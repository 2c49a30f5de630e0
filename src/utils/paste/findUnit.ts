import type { UnitId } from '../units';

/** `start` and `end` are the indexes of the unit's spelling in the searched text. */
export type UnitMatch = { unitId: UnitId | 'unsupported'; start: number; end: number };

type UnitPattern = [UnitMatch['unitId'], RegExp];

const METRE = 'met(?:er|re)s?';
const INCH = 'in(?:s|ch|ches)?';
const MILLIMETRE = `(?:mm|milli[- ]?${METRE})`;
const LENGTH = `(?:[mcμ]?m|(?:milli|centi)?${METRE}|${INCH}|ft|foot|feet)`;
const OF = '[ ./-]*(?:of )?';
const MERCURY = `${OF}(?:hg|mercury)`;
const PER = '(?: ?/ ?| per )';

/** Matches "/in2", "/in^2", " per sq in" and " per square inch" for the `length` of an inch. */
function createPerAreaSource(length: string): string {
  return String.raw`${PER}(?:${length}\^?2|sq(?:uare)?\.? ?${length}|${length} squared)`;
}

/** Matches any of `spellings` as a whole word. */
function createPattern(spellings: string[], flags = 'i'): RegExp {
  return new RegExp(`(?<![a-zа-яμ])(?:${spellings.join('|')})(?![a-zа-я])`, flags);
}

const POUND = '(?:lb[fs]?|pounds?(?:[- ]force)?)';
const PER_SQUARE_METRE = createPerAreaSource(`(?:m|${METRE})`);

// Of several matches at the same index, the first entry wins.
const UNIT_PATTERNS: UnitPattern[] = [
  // Letter case matters only here: "mPa" is the millipascal, while "mpa" and "MPA" mean MPa.
  ['unsupported', createPattern(['mPa'], '')],
  ['bar', createPattern(['bar[sga]?', 'бар'])],
  ['psi', createPattern(['psi[gad]?', String.raw`p\.s\.i`, POUND + createPerAreaSource(INCH)])],
  ['kPa', createPattern(['k ?pa[ga]?', 'kilo[- ]?pascals?', `kn${PER_SQUARE_METRE}`, 'кпа'])],
  ['MPa', createPattern(['mpa[ga]?', 'mega[- ]?pascals?', `n${createPerAreaSource('mm')}`, 'мпа'])],
  ['Pa', createPattern(['pa', 'pascals?', `(?:n|newtons?)${PER_SQUARE_METRE}`, 'па'])],
  ['hPa', createPattern(['h ?pa', 'he[ck]to[- ]?pascals?', 'гпа'])],
  ['hPa', createPattern(['m ?bar[sga]?', 'mb', 'milli[- ]?bars?', 'мбар'])],
  ['atm', createPattern(['atms?', 'atmos', 'atmospheres?', 'атм'])],
  ['mmHg', createPattern([MILLIMETRE + MERCURY, String.raw`мм\.? ?рт`])],
  ['inHg', createPattern([`(?:${INCH}|"|'')${MERCURY}`])],
  [
    'unsupported',
    createPattern([
      '(?:[gtcdhknuμ]|da)(?:pa|bar)[sga]?',
      '(?:giga|mega|kilo|deca|deci|centi|milli|micro|nano)[- ]?(?:pascal|bar)s?',
      '(?:[mkμ]|milli)?torr?s?',
      `(?:${LENGTH}|")${OF}(?:hg|mercury|h2[o0]|water|head|aq|sw|w[ .]?[cgs])`,
      `[a-z]+${createPerAreaSource(LENGTH)}`,
      `[a-z]+${PER}cm`,
      'technical atmospheres?',
      'hg|[km]psi|ksi|psf|[ot]si|ksc|kgf|ata|atü|baryes?|microns?|dynes?',
    ]),
  ],
];

// Directly after a number, these abbreviate a unit without identifying it: "29.92 in", "32 lbs".
// "in" and "at" before another word or number are prepositions.
const INCOMPLETE_UNIT_PATTERN = createPattern([
  String.raw`^(?!(?:in|at) +[a-z\d(])(?:${LENGTH}|${POUND}|kg|kilos?|at)`,
]);

/** Returns the first match of each pattern, ordered by index. */
function findMatches(text: string, patterns: UnitPattern[]): UnitMatch[] {
  return patterns
    .flatMap(([unitId, pattern]) => {
      const match = pattern.exec(text);
      return match ? [{ unitId, start: match.index, end: match.index + match[0].length }] : [];
    })
    .sort((left, right) => left.start - right.start);
}

/** Finds the first unit in the text that follows a number. `suffix` has no leading space. */
export function findUnitAfterNumber(suffix: string): UnitMatch | undefined {
  return findMatches(suffix, [...UNIT_PATTERNS, ['unsupported', INCOMPLETE_UNIT_PATTERN]])[0];
}

/** Finds a unit that labels the number after it, as in "Pressure (kPa): 220". */
export function findUnitBeforeNumber(prefix: string): UnitMatch | undefined {
  return findMatches(prefix, UNIT_PATTERNS).find(match =>
    /^[\s)\]:=.−-]*$/.test(prefix.slice(match.end)),
  );
}
