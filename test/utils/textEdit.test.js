import { createCaret, findEdit } from '../../src/utils/textEdit';

test('locates a repeated character at the caret', () => {
  expect(findEdit('11', '111', createCaret(1))).toEqual({ start: 1, end: 1, text: '1' });
});

test('locates a backward deletion before the caret', () => {
  expect(findEdit('112', '12', createCaret(1))).toEqual({ start: 0, end: 1, text: '' });
});

test('locates a forward deletion after the caret', () => {
  expect(findEdit('123', '13', createCaret(1))).toEqual({ start: 1, end: 2, text: '' });
});

test('returns the whole replacement of a selection that it resembles', () => {
  expect(findEdit('12', '1,013.2', { start: 0, end: 2 })).toEqual({
    start: 0,
    end: 2,
    text: '1,013.2',
  });
});

test('treats an insertion outside the selection as a replacement of all text', () => {
  expect(findEdit('2.2', '2,5 psi', createCaret(3))).toEqual({ start: 0, end: 3, text: '2,5 psi' });
});
