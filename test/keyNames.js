const NAME_BY_CHARACTER = {
  '.': 'Decimal separator',
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Multiply',
  '/': 'Divide',
  '=': 'Equals',
  '<': 'Backspace',
  C: 'Clear',
};

/** Maps a key sequence such as "32+5=" to accessible names. "<" is Backspace and "C" is Clear. */
export function toKeyNames(keys) {
  return [...keys].map(character => NAME_BY_CHARACTER[character] ?? character);
}
