import * as v from 'valibot';

import type { RootState } from '../rootReducer';

const FORMAT_VERSION = 1;

const envelopeSchema = v.pipe(v.string(), v.parseJson(), v.object({ data: v.unknown() }));

/** Maps the value under one storage key to and from the store's state. */
export type StoredRecord<Value> = {
  key: string;
  /** Must return the same reference while the value is unchanged. */
  selectValue: (state: RootState) => Value;
  toState: (value: Value, state: RootState) => Partial<RootState>;
  /** Returns the JSON data to store, or null to remove the key. */
  toData: (value: Value) => unknown;
  /** Accepts any data, and substitutes defaults for the parts that are invalid. */
  parseData: (data: unknown) => Value;
  /** Applies the changes in `current`, which started from the defaults, on top of `stored`. */
  mergeValues: (stored: Value, current: Value) => Value;
};

export function serializeData(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Returns undefined if `text` is absent or corrupt. */
export function deserializeData(text: string | null): unknown {
  const result = v.safeParse(envelopeSchema, text);
  return result.success ? result.output.data : undefined;
}

/** Returns the elements of `data` that match `schema`. Data that is not an array has none. */
export function parseValidElements<Element>(
  schema: v.GenericSchema<unknown, Element>,
  data: unknown,
): Element[] {
  const elements: unknown[] = Array.isArray(data) ? data : [];
  return elements.flatMap(element => {
    const result = v.safeParse(schema, element);
    return result.success ? [result.output] : [];
  });
}

/** Keeps the first element for each value of `property`. */
export function removeDuplicates<Element>(elements: Element[], property: keyof Element): Element[] {
  return elements.filter(
    (element, index) =>
      elements.findIndex(other => other[property] === element[property]) === index,
  );
}
