import type { Store } from '@reduxjs/toolkit';

import type { Storage } from '../../utils/services';
import { storedStateLoaded, type RootState } from '../rootReducer';
import { deserializeData, serializeData, type StoredRecord } from './storedRecord';

/**
 * Loads `record` into `store`, then writes it to `storage` whenever it changes.
 * Storage errors never propagate: the state in memory stays current, and the next change retries.
 */
export async function persistRecord<Value>(
  record: StoredRecord<Value>,
  store: Store<RootState>,
  storage: Storage,
): Promise<void> {
  let isLoaded = false;
  let isSaving = false;
  let savedValue: Value;

  const getCurrentValue = () => record.selectValue(store.getState());

  async function loadValue() {
    const storedValue = record.parseData(deserializeData(await storage.get(record.key)));
    const value = record.mergeValues(storedValue, getCurrentValue());
    store.dispatch(storedStateLoaded(record.toState(value, store.getState())));
    isLoaded = true;
  }

  async function saveValue() {
    // After a failed read the key may hold data, which a write would overwrite.
    if (!isLoaded) {
      await loadValue();
    }
    const value = getCurrentValue();
    const data = record.toData(value);
    await (data === null
      ? storage.remove(record.key)
      : storage.set(record.key, serializeData(data)));
    savedValue = value;
  }

  // AsyncStorage does not order concurrent writes, so only one is in flight. Changes made in the
  // meantime are written by the next iteration.
  async function saveChanges() {
    if (isSaving) {
      return;
    }
    isSaving = true;
    let attemptedValue = savedValue;
    while (getCurrentValue() !== attemptedValue) {
      attemptedValue = getCurrentValue();
      try {
        await saveValue();
        attemptedValue = savedValue;
      } catch {
        // `savedValue` remains stale, so the next store update retries.
      }
    }
    isSaving = false;
  }

  await loadValue().catch(() => undefined);
  savedValue = getCurrentValue();
  store.subscribe(() => void saveChanges());
}
