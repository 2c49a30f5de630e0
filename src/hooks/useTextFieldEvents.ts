import { useLayoutEffect, useRef } from 'react';
import { Platform, type TextInputSelectionChangeEvent } from 'react-native';

import {
  createCaret,
  findEdit,
  isSameRange,
  type TextEdit,
  type TextRange,
} from '../utils/textEdit';

/** Native events this close to a text change belong to that change, not to a new user action. */
const SAME_EDIT_WINDOW_MS = 100;

type Options = {
  text: string;
  selection: TextRange;
  onEdit: (edit: TextEdit) => void;
  onSelect: (selection: TextRange) => void;
};

type Timestamped<Value> = { value: Value; timestamp: number };

function getUnexpiredValue<Value>(entry: Timestamped<Value> | null): Value | undefined {
  return entry && Date.now() - entry.timestamp < SAME_EDIT_WINDOW_MS ? entry.value : undefined;
}

/**
 * Turns the events of a controlled `TextInput` into edits and user selections.
 * docs/architecture.md lists the native event orders that this handles.
 */
export function useTextFieldEvents({ text, selection, onEdit, onSelect }: Options) {
  const reportedText = useRef<Timestamped<string>>(null);
  const renderedText = useRef<Timestamped<string>>(null);
  const selectionBeforeCollapse = useRef<Timestamped<TextRange>>(null);

  useLayoutEffect(() => {
    renderedText.current = { value: text, timestamp: Date.now() };
  }, [text]);

  function handleChangeText(newText: string) {
    const range = getUnexpiredValue(selectionBeforeCollapse.current) ?? selection;
    // A second key can arrive before the native field has received the result of the first.
    const isFollowUpKey = newText.slice(0, -1) === getUnexpiredValue(reportedText.current);
    reportedText.current = { value: newText, timestamp: Date.now() };
    selectionBeforeCollapse.current = null;
    onEdit(
      isFollowUpKey && selection.start === text.length
        ? { ...selection, text: newText.slice(-1) }
        : findEdit(text, newText, range),
    );
  }

  function isSideEffectOfEdit({ nativeEvent }: TextInputSelectionChangeEvent): boolean {
    // Android also reports the caret positions that a text change passes through.
    if (Platform.OS === 'android') {
      return [reportedText, renderedText].some(
        ({ current }) => getUnexpiredValue(current) !== undefined,
      );
    }
    // iOS can report the caret in the edited text before it reports the edit.
    return 'text' in nativeEvent && nativeEvent.text !== text;
  }

  function handleSelectionChange(event: TextInputSelectionChangeEvent) {
    if (isSideEffectOfEdit(event)) {
      return;
    }
    const newSelection = event.nativeEvent.selection;
    // Android collapses a selection to its end immediately before it replaces the selected text.
    const isCollapsed =
      Platform.OS === 'android' && isSameRange(newSelection, createCaret(selection.end));
    selectionBeforeCollapse.current = isCollapsed
      ? { value: selection, timestamp: Date.now() }
      : null;
    onSelect(newSelection);
  }

  return { handleChangeText, handleSelectionChange };
}
