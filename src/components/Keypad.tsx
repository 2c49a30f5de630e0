import { View } from 'react-native';

import type { Key } from '../utils/keys';
import { strings } from '../utils/strings';
import { sizes } from '../utils/theme';
import { KeypadKey } from './KeypadKey';

// A key spans the grid cells that hold it.
const GRID: Key[][] = [
  ['7', '8', '9', '/', 'backspace'],
  ['4', '5', '6', '*', 'clear'],
  ['1', '2', '3', '-', 'equals'],
  ['0', '0', '.', '+', 'equals'],
];
const COLUMN_COUNT = 5;
const KEYS = [...new Set(GRID.flat())];

function getGridArea(key: Key) {
  const rows = GRID.filter(row => row.includes(key));
  const firstRow = rows[0] ?? [];
  return {
    rowIndex: GRID.indexOf(firstRow),
    columnIndex: firstRow.indexOf(key),
    rowSpan: rows.length,
    columnSpan: firstRow.filter(cell => cell === key).length,
  };
}

type Props = {
  width: number;
  keyHeight: number;
  decimalSeparator: string;
  onPress: (key: Key) => void;
};

export function Keypad({ width, keyHeight, decimalSeparator, onPress }: Props) {
  const cellWidth = (width + sizes.keyGap) / COLUMN_COUNT;
  const cellHeight = keyHeight + sizes.keyGap;
  const textByKey: Partial<Record<Key, string>> = {
    '.': decimalSeparator,
    clear: strings.converter.clearKey,
  };
  return (
    <View style={{ height: GRID.length * cellHeight - sizes.keyGap }}>
      {KEYS.map(key => {
        const { rowIndex, columnIndex, rowSpan, columnSpan } = getGridArea(key);
        const style = {
          top: rowIndex * cellHeight,
          left: columnIndex * cellWidth,
          width: columnSpan * cellWidth - sizes.keyGap,
          height: rowSpan * cellHeight - sizes.keyGap,
        };
        return (
          <KeypadKey
            key={key}
            keyId={key}
            text={textByKey[key] ?? key}
            style={style}
            onPress={onPress}
          />
        );
      })}
    </View>
  );
}
