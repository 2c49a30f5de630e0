import { countExcessDigits, MAX_INPUT_LENGTH } from './inputText';

export type TextRange = { start: number; end: number };

/** Replaces the range from `start` to `end` with `text`. */
export type TextEdit = TextRange & { text: string };

export type InputLimit = 'characterLimit' | 'digitLimit';

export function createCaret(index: number): TextRange {
  return { start: index, end: index };
}

export function isSameRange(left: TextRange, right: TextRange): boolean {
  return left.start === right.start && left.end === right.end;
}

export function applyEdit(input: string, { start, end, text }: TextEdit): string {
  return input.slice(0, start) + text + input.slice(end);
}

/**
 * Returns the limit that `edit` would exceed. Only digits that the edit adds to a number count:
 * "=" and paste can write 1e15 in full, and that input must remain editable.
 */
export function findExceededLimit(input: string, edit: TextEdit): InputLimit | null {
  const editedInput = applyEdit(input, edit);
  if (editedInput.length > MAX_INPUT_LENGTH) {
    return 'characterLimit';
  }
  const allowedExcess = countExcessDigits(input) + countExcessDigits(edit.text);
  return countExcessDigits(editedInput) > allowedExcess ? 'digitLimit' : null;
}

/**
 * Finds the edit that turned `oldText` into `newText`; a text field reports only the result.
 * The edit always covers `selection`, which resolves repeated characters such as "11".
 */
export function findEdit(oldText: string, newText: string, selection: TextRange): TextEdit {
  const maxSuffixLength = Math.min(oldText.length - selection.end, newText.length);
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    oldText.at(-1 - suffixLength) === newText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }

  const maxPrefixLength = Math.min(selection.start, newText.length - suffixLength);
  let prefixLength = 0;
  while (prefixLength < maxPrefixLength && oldText[prefixLength] === newText[prefixLength]) {
    prefixLength += 1;
  }

  const edit = {
    start: prefixLength,
    end: oldText.length - suffixLength,
    text: newText.slice(prefixLength, newText.length - suffixLength),
  };
  // An insertion outside the selection (undo, voice control) has no reliable bounds.
  const isReliable = edit.text === '' || isSameRange(edit, selection);
  return isReliable ? edit : { start: 0, end: oldText.length, text: newText };
}
