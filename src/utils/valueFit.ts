import type { ConverterLayout } from './converterLayout';
import { getFittingFontSize } from './textFit';
import { LARGE_VALUE_FONT_SIZES, sizes, spacing, VALUE_FONT_SIZES } from './theme';

/** A row's padding, the gap after its label and its copy button. */
const RESERVED_WIDTH = spacing.lg + spacing.sm + sizes.touchTarget;

/** How the values fit their rows. All rows share it, which keeps fixed decimals aligned. */
export type ValueFit = {
  /** Puts each value on its own line, below the label. */
  isStacked: boolean;
  /** Values up to this width leave the label's layout unchanged, so a key press skips it. */
  minWidth: number;
  maxWidth: number;
  maxFontSize: number;
};

export function getValueFit(
  widestValue: string,
  layout: ConverterLayout,
  fontScale: number,
): ValueFit {
  const isLarge = layout.kind === 'tablet';
  const labelWidth = isLarge ? sizes.largeUnitLabelWidth : sizes.unitLabelWidth;
  const fontSizes = isLarge ? LARGE_VALUE_FONT_SIZES : VALUE_FONT_SIZES;
  const innerWidth = layout.columnWidth - RESERVED_WIDTH;
  const widthBesideSymbol = innerWidth - labelWidth.symbol * fontScale;
  const isStacked = getFittingFontSize(widestValue, widthBesideSymbol) < fontSizes.min * fontScale;
  const maxWidth = isStacked ? innerWidth : widthBesideSymbol;
  return {
    isStacked,
    minWidth: Math.max(0, innerWidth - labelWidth.name * fontScale),
    maxWidth,
    maxFontSize: Math.min(fontSizes.max, Math.floor(getFittingFontSize(widestValue, maxWidth))),
  };
}
