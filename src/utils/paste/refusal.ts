export type RefusalReason =
  'noNumber' | 'multipleReadings' | 'unsupportedUnit' | 'unreadableNumber' | 'textTooLong';

export type Refusal = { refusal: RefusalReason };

export function isRefusal(value: unknown): value is Refusal {
  return typeof value === 'object' && value !== null && 'refusal' in value;
}
