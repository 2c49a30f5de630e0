import { sizes, spacing } from './theme';
import { UNIT_IDS } from './units';

const KEY_ROW_COUNT = 4;
const KEYPAD_GAP_HEIGHT = (KEY_ROW_COUNT - 1) * sizes.keyGap;
const HEADER_HEIGHT = sizes.topBar + sizes.inputField + sizes.inputMessage;

export type ConverterLayout = {
  /** `landscape` and `tablet` have two columns. */
  kind: 'portrait' | 'landscape' | 'tablet';
  columnWidth: number;
  keyHeight: number;
  rowHeight: number;
};

function clampKeyHeight(height: number): number {
  return Math.max(sizes.keyHeight.min, Math.min(sizes.keyHeight.max, Math.floor(height)));
}

function getRowHeight(listHeight: number, rowCount: number): number {
  const { min, regular } = sizes.resultRowHeight;
  if (rowCount * min > listHeight) {
    // The list ends on a whole row: a value that is cut at its baseline shows "," as ".".
    const visibleRowCount = Math.max(1, Math.floor(listHeight / min));
    return Math.max(min, listHeight / visibleRowCount);
  }
  const max = Math.max(regular, listHeight / UNIT_IDS.length);
  return Math.min(max, listHeight / rowCount);
}

function getPortraitLayout(width: number, height: number, rowCount: number): ConverterLayout {
  const sharedHeight = height - HEADER_HEIGHT - spacing.md - KEYPAD_GAP_HEIGHT;
  // Keys and the rows of a full list grow in proportion to their base heights.
  const baseHeight =
    KEY_ROW_COUNT * sizes.keyHeight.regular + UNIT_IDS.length * sizes.resultRowHeight.min;
  const proportionalHeight = (sizes.keyHeight.regular * sharedHeight) / baseHeight;
  // The keys shrink further if that lets every row fit.
  const fittingHeight = (sharedHeight - rowCount * sizes.resultRowHeight.min) / KEY_ROW_COUNT;
  const canFitAllRows = fittingHeight >= sizes.keyHeight.min;
  const keyHeight = clampKeyHeight(
    canFitAllRows ? Math.min(proportionalHeight, fittingHeight) : proportionalHeight,
  );
  const rowHeight = getRowHeight(sharedHeight - KEY_ROW_COUNT * keyHeight, rowCount);
  return { kind: 'portrait', columnWidth: width, keyHeight, rowHeight };
}

function getTwoColumnLayout(width: number, height: number, rowCount: number): ConverterLayout {
  const isTablet = height >= sizes.minTabletSize.height;
  const keysHeight = height - HEADER_HEIGHT - KEYPAD_GAP_HEIGHT;
  return {
    kind: isTablet ? 'tablet' : 'landscape',
    columnWidth: (width - sizes.columnGap) / 2,
    keyHeight: clampKeyHeight(keysHeight / KEY_ROW_COUNT),
    rowHeight: getRowHeight(isTablet ? height - sizes.topBar - spacing.md : height, rowCount),
  };
}

/** `width` and `height` exclude the safe-area insets and the screen margins. */
export function getConverterLayout(
  width: number,
  height: number,
  rowCount: number,
): ConverterLayout {
  return width >= sizes.minTabletSize.width || width > height
    ? getTwoColumnLayout(width, height, rowCount)
    : getPortraitLayout(width, height, rowCount);
}
