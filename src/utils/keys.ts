import { isOperator } from './expression';
import type { TextEdit, TextRange } from './textEdit';

const CHARACTER_KEYS = [
  '0',
  '1',
  '2',
  '3',
  '4',
  '5',
  '6',
  '7',
  '8',
  '9',
  '.',
  '+',
  '-',
  '*',
  '/',
] as const;

type EditingKey = (typeof CHARACTER_KEYS)[number] | 'backspace' | 'clear';

export type Key = EditingKey | 'equals';

export type FieldState = {
  /** Canonical text; `localizeInput` derives what the field displays. */
  input: string;
  selection: TextRange;
  /** True if the next digit or decimal separator starts a new number. */
  isFinalized: boolean;
};

const KEY_ALIASES: Partial<Record<string, Key>> = {
  ',': '.',
  '−': '-',
  '×': '*',
  '÷': '/',
  '=': 'equals',
};

/** Maps a hardware keyboard's character to a keypad key. */
export function findKey(character: string): Key | undefined {
  return CHARACTER_KEYS.find(key => key === character) ?? KEY_ALIASES[character];
}

export function getKeyEdit(
  { input, selection, isFinalized }: FieldState,
  key: EditingKey,
): TextEdit {
  const wholeInput = { start: 0, end: input.length };
  if (key === 'clear') {
    return { ...wholeInput, text: '' };
  }
  if (key === 'backspace') {
    const isCaret = selection.start === selection.end;
    const start = isCaret ? Math.max(0, selection.start - 1) : selection.start;
    return { start, end: selection.end, text: '' };
  }
  const isNewNumber = isFinalized && !isOperator(key);
  return { ...(isNewNumber ? wholeInput : selection), text: key };
}
