// The code point of zero in Arabic, Persian, Devanagari, Bengali and Thai.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Maps each family of equivalent characters to one member. The minus sign "−" and the division
 * sign "÷" remain, because "-" and "/" can also be punctuation.
 */
export function normalizeText(text: string): string {
  return (
    text
      // NFKC would turn "10⁵" into "105", and split the acute accent and the double prime.
      .replace(/[⁰¹²³⁴-⁹⁺⁻]+/g, '^$&')
      .replace(/[’‘ʼ´`′]/g, "'")
      .replace(/[”“″]/g, '"')
      .normalize('NFKC')
      // Soft hyphens, zero-width characters and bidirectional marks.
      .replace(/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
      .replace(/[\u0660-\u0e59]/g, toAsciiDigit)
      // A quotation mark after a number is an inch mark unless it closes a quotation.
      .replace(/^([^"]*\d) ?(?:"|'')/, '$1 in ')
      // A typographic dash directly between digits is a range, never a subtraction.
      .replace(/(?<=\d)[–—](?=\d)/g, ' to ')
      .replace(/[\u2010-\u2015]/g, '-')
      .replace(/\+ ?\/ ?[-−]/g, '±')
      .replace(/[×✕✖⋅∙∗]|(?<=^|[\d)] ?)x(?= ?[-−.,(]?\d)/gi, '*')
      .replace(/∕/g, '/')
  );
}
