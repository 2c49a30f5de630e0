import { sizes, spacing } from './theme';
import { UNIT_IDS } from './units';

const KEY_ROW_COUNT = 4;
const KEYPAD_GAP_HEIGHT = (KEY_ROW_COUNT - 1) * sizes.keyGap;
const HEADER_HEIGHT = sizes.topBar + sizes.inputField + sizes.inputMessage;
const MAX_TWO_COLUMN_HEIGHT = UNIT_IDS.length * sizes.resultRowHeight.max;

export type ConverterLayout = {
  isTwoColumn: boolean;
  contentHeight: number;
  columnWidth: number;
  keyHeight: number;
  rowHeight: number;
};

function clampHeight(height: number, { min, max }: { min: number; max: number }): number {
  return Math.max(min, Math.min(max, Math.floor(height)));
}

/** Rows share `listHeight`. Few rows stop at the regular height, or that of a full list if taller. */
function getRowHeight(listHeight: number, rowCount: number): number {
  const fullListRowHeight = clampHeight(listHeight / UNIT_IDS.length, sizes.resultRowHeight);
  const max = Math.max(sizes.resultRowHeight.regular, fullListRowHeight);
  return clampHeight(listHeight / rowCount, { min: sizes.resultRowHeight.min, max });
}

function getTwoColumnLayout(width: number, height: number, rowCount: number): ConverterLayout {
  const contentHeight = Math.min(height, MAX_TWO_COLUMN_HEIGHT);
  const keysHeight = contentHeight - HEADER_HEIGHT - KEYPAD_GAP_HEIGHT;
  return {
    isTwoColumn: true,
    contentHeight,
    columnWidth: (width - sizes.columnGap) / 2,
    keyHeight: clampHeight(keysHeight / KEY_ROW_COUNT, sizes.keyHeight),
    rowHeight: getRowHeight(contentHeight, rowCount),
  };
}

function getOneColumnLayout(width: number, height: number, rowCount: number): ConverterLayout {
  const sharedHeight = height - HEADER_HEIGHT - spacing.md - KEYPAD_GAP_HEIGHT;
  // Keys and the rows of a full list grow in proportion to their base heights.
  const baseHeight =
    KEY_ROW_COUNT * sizes.keyHeight.regular + UNIT_IDS.length * sizes.resultRowHeight.min;
  const keyHeight = clampHeight(
    (sizes.keyHeight.regular * sharedHeight) / baseHeight,
    sizes.keyHeight,
  );
  return {
    isTwoColumn: false,
    contentHeight: height,
    columnWidth: width,
    keyHeight,
    rowHeight: getRowHeight(sharedHeight - KEY_ROW_COUNT * keyHeight, rowCount),
  };
}

/** `width` and `height` exclude the safe-area insets and the screen margins. */
export function getConverterLayout(
  width: number,
  height: number,
  rowCount: number,
): ConverterLayout {
  return width >= sizes.twoColumnWidth.min || width > height
    ? getTwoColumnLayout(width, height, rowCount)
    : getOneColumnLayout(width, height, rowCount);
}
