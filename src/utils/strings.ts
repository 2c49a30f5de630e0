import { MAX_SIGNIFICANT_DIGITS } from './decimal';
import { MAX_INPUT_LENGTH } from './inputText';
import type { Key } from './keys';
import type { NumberFormat, PrecisionMode } from './numberFormat';
import type { RefusalReason } from './paste/refusal';
import type { InputError } from './pressureInput';
import type { InputLimit } from './textEdit';
import type { ThemeSetting } from './theme';
import type { UnitId } from './units';

const unitNames: Record<UnitId, string> = {
  bar: 'Bar',
  psi: 'Pounds per square inch',
  kPa: 'Kilopascal',
  MPa: 'Megapascal',
  Pa: 'Pascal',
  hPa: 'Hectopascal',
  atm: 'Atmosphere',
  mmHg: 'Millimetres of mercury',
  inHg: 'Inches of mercury',
};

const keyNames: Partial<Record<Key, string>> = {
  '.': 'Decimal separator',
  '+': 'Plus',
  '-': 'Minus',
  '*': 'Multiply',
  '/': 'Divide',
  backspace: 'Backspace',
  clear: 'Clear',
  equals: 'Equals',
};

export const strings = {
  appName: 'Pascaline',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  unitNames,
  keyNames,
  getUnitLabel: (unitId: UnitId) => `${unitId} ${unitNames[unitId]}`,
  converter: {
    paste: 'Paste',
    inputLabel: 'Pressure or calculation',
    inputPlaceholder: '0',
    hint: 'Type a pressure or a calculation',
    clearKey: 'C',
    noValue: '—',
    sheetTitle: 'Convert from',
    rowHint: 'Converts from this unit',

    getChipLabel: (unitId: UnitId) => `Convert from ${unitId}, ${unitNames[unitId]}`,

    getCopyLabel: (unitId: UnitId) => `Copy ${unitNames[unitId]}`,
    getRunningResult: (valueText: string, unitId: UnitId) => `= ${valueText} ${unitId}`,
    getResultAnnouncement: (valueText: string, unitId: UnitId) =>
      `Equals ${valueText} ${unitNames[unitId]}`,
    getBloodPressure: (reading: string) => `Blood pressure: ${reading}`,
  },
  inputErrors: {
    invalidExpression: 'Invalid expression',
    divisionByZero: 'Cannot divide by zero',
    outOfRange: 'Out of range',
  } satisfies Record<InputError, string>,
  inputLimits: {
    characterLimit: `Up to ${MAX_INPUT_LENGTH} characters`,
    digitLimit: `Up to ${MAX_SIGNIFICANT_DIGITS} digits per number`,
  } satisfies Record<InputLimit, string>,
  pasteRefusals: {
    noNumber: 'No number to paste',
    multipleReadings: 'Paste one reading at a time',
    unsupportedUnit: 'That unit is not supported',
    unreadableNumber: 'Could not read that number',
    textTooLong: 'That text is too long to paste',
  } satisfies Record<RefusalReason, string>,
  clipboard: {
    getCopied: (valueText: string, unitId: UnitId) => `Copied ${valueText} ${unitId}`,
    copyFailed: 'Could not copy',
    pasteFailed: 'Could not read the clipboard',
  },
  recents: {
    title: 'Recents',
    emptyTitle: 'No conversions yet.',
    emptyBody: 'Values you convert appear here.',
    restoreHint: 'Opens this value in the converter',
    getRowLabel: (valueText: string, unitId: UnitId, expression: string | null, time: string) =>
      [`${valueText} ${unitId}`, expression, time].filter(Boolean).join(', '),
    delete: 'Delete',
    deleted: 'Conversion deleted',
    undo: 'Undo',
    clearAll: 'Clear all',
    confirmTitle: 'Clear recent conversions?',
    confirmBody: 'They will all be deleted. This cannot be undone.',
    confirm: 'Clear',
    cleared: 'Recent conversions cleared',
  },
  settings: {
    title: 'Settings',
    numberFormat: 'Number format',
    numberFormats: { en: 'English', eu: 'European' } satisfies Record<NumberFormat, string>,
    precision: 'Decimal precision',
    precisionModes: { auto: 'Automatic', fixed: 'Fixed' } satisfies Record<PrecisionMode, string>,
    significantDigits: 'Six significant digits',
    decimals: 'Decimals',
    fewerDecimals: 'Fewer decimals',
    moreDecimals: 'More decimals',
    getExample: (valueText: string) => `1 bar = ${valueText} psi`,
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' } satisfies Record<
      ThemeSetting,
      string
    >,
    getVisibleUnits: (visibleCount: number, totalCount: number) =>
      `${visibleCount} of ${totalCount} shown`,
    clearRecents: 'Clear recent conversions',
    about: 'About',
    tagline: 'Works offline. Collects nothing.',
  },
  units: {
    title: 'Units',
    instructions: 'Choose what to show. Hold a handle to reorder.',
    keepOneVisible: 'Keep at least one unit visible.',
    reset: 'Reset to default',
    moveUp: 'Move up',
    moveDown: 'Move down',
    getHandleLabel: (unitId: UnitId) => `Reorder ${unitNames[unitId]}`,
    getMoveAnnouncement: (position: number, totalCount: number) =>
      `Moved to position ${position} of ${totalCount}`,
  },
};
