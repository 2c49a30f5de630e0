import type { UnitId } from '../units';

export type UnitPattern = [UnitId | 'unsupported', RegExp];

// Regular expression sources for the parts that several spellings share.
const METRE = 'met(?:er|re)s?';
const INCH = 'in(?:s|ch|ches)?';
const LENGTH = `(?:[mcμ]?m|(?:milli|centi)?${METRE}|${INCH}|ft|foot|feet)`;
const POUND = '(?:lb[fs]?|pounds?(?:[- ]force)?)';
const PASCAL = '[- ]?pascal(?:e?s)?';
const COLUMN_OF = '[ ./-]*(?:of )?';
const DIVIDED_BY = '(?: ?/ ?| per )';
/** Gauge, absolute, differential or vacuum, as in "psig". */
const REFERENCE = '[gadv]?';
const MERCURY = `${COLUMN_OF}(?:hg${REFERENCE}|mercury)`;

/** Matches "/in2", "/in^2", " in-2" and " per square inch" for the `length` of an inch. */
function createPerAreaSource(length: string): string {
  const area = String.raw`(?:${length}\^?2|sq(?:uare)?\.? ?${length}|${length} squared)`;
  return String.raw`(?:${DIVIDED_BY}${area}|[ ·*.]${length}\^?[-−]2)${REFERENCE}`;
}

/** Matches any of `spellings` as a whole word. */
function createPattern(spellings: string[], flags = 'i'): RegExp {
  return new RegExp(`(?<![a-zа-яμ])(?:${spellings.join('|')})(?![a-zа-я])`, flags);
}

const PER_SQUARE_METRE = createPerAreaSource(`(?:m|${METRE})`);

/** Of several matches at the same index, the first entry wins. */
export const UNIT_PATTERNS: UnitPattern[] = [
  // Letter case matters only here: "mPa" is the millipascal, while "mpa" and "MPA" mean MPa.
  ['unsupported', createPattern(['mPa'], '')],
  ['bar', createPattern([`bar${REFERENCE}`, 'bare?s', 'бара?'])],
  [
    'psi',
    createPattern([`psi${REFERENCE}`, String.raw`p\.s\.i`, POUND + createPerAreaSource(INCH)]),
  ],
  [
    'kPa',
    createPattern([`k ?pa${REFERENCE}`, `kilo${PASCAL}`, `kn${PER_SQUARE_METRE}`, 'кпа', '千帕']),
  ],
  [
    'MPa',
    createPattern([
      `mpa${REFERENCE}`,
      `mega${PASCAL}`,
      `n${createPerAreaSource('mm')}`,
      'мпа',
      '兆帕',
    ]),
  ],
  ['Pa', createPattern(['pa', 'pascal(?:e?s)?', `(?:n|newtons?)${PER_SQUARE_METRE}`, 'па', '帕'])],
  ['hPa', createPattern([`h ?pa${REFERENCE}`, `he[ck]to${PASCAL}`, 'гпа', '百帕'])],
  ['hPa', createPattern([`m ?bar${REFERENCE}`, 'mb', 'mbars', 'mill?i[- ]?bar(?:e?s)?', 'мбар'])],
  [
    'atm',
    createPattern([
      'atms?',
      'atmos',
      'atm[oó]s(?:ph|f)[eèä]r(?:[ea]s?|en)',
      'атм',
      'атмосфер[аы]?',
    ]),
  ],
  [
    'mmHg',
    createPattern([`(?:mm|milli[- ]?${METRE})${MERCURY}`, String.raw`мм\.? ?рт[а-я]*`, '毫米汞柱']),
  ],
  ['inHg', createPattern([INCH + MERCURY])],
  [
    'unsupported',
    createPattern([
      // Other prefixes.
      `(?:[gtcdhknuμ] ?|da)(?:pa|bar)${REFERENCE}`,
      '(?:giga|mega|kilo|deca|deci|centi|milli|micro|nano)[- ]?(?:pascal|bar)s?',
      // Other liquid columns.
      `${LENGTH}${COLUMN_OF}(?:hg|mercury|h2[o0]|water|head|aq|sw|w[ .]?[cgs])`,
      'hg|iw[cg]|fsw|mm?c[ae]|microns?',
      '(?:[mkμ]|milli)?torr?s?|торр',
      // Other forces per area.
      `[a-z]+${createPerAreaSource(LENGTH)}`,
      `[a-z]+${DIVIDED_BY}cm`,
      '[km]psi|[kot]si|[kpt]sf|ksc|kgf|кгс?|baryes?|dynes?',
      'technical atmospheres?|ata|atü',
    ]),
  ],
];

// "in" and "at" before a word or a number are prepositions, except before a barometer's trend.
const PREPOSITION = String.raw`(?:in|at) +(?!falling|rising|steady|and )[a-z\d(]`;

/** Directly after a number, these abbreviate a unit without identifying it: "29.92 in", "32 lbs". */
export const INCOMPLETE_UNIT_PATTERN = createPattern([
  String.raw`^(?!${PREPOSITION})\(?(?:${LENGTH}|${POUND}|kg|kilos?|at)`,
]);
