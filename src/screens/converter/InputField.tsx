import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';

import { ExpressionInput } from '../../components/ExpressionInput';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { fieldTouched, selectionChanged } from '../../store/converterSlice';
import { handleFieldEdit } from '../../store/fieldThunks';
import { enterKey } from '../../store/inputThunks';
import { selectFieldText, selectSelection } from '../../store/selectors';

export function InputField({ isLarge }: { isLarge: boolean }) {
  const dispatch = useAppDispatch();
  const text = useAppSelector(selectFieldText);
  const selection = useAppSelector(selectSelection);
  const inputRef = useRef<TextInput>(null);

  // The field needs the focus to show its caret and to receive hardware keys.
  useFocusEffect(
    useCallback(() => {
      const input = inputRef.current;
      input?.focus();
      return () => input?.blur();
    }, []),
  );

  return (
    <ExpressionInput
      ref={inputRef}
      text={text}
      isLarge={isLarge}
      selection={selection}
      onEdit={edit => dispatch(handleFieldEdit(edit))}
      onSelect={range => dispatch(selectionChanged(range))}
      onTouch={() => dispatch(fieldTouched())}
      onSubmit={() => dispatch(enterKey('equals'))}
    />
  );
}
