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
  let hasDeferredUpdate = false;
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

  // AsyncStorage does not order concurrent writes, so only one is in flight.
  async function handleStoreUpdate() {
    if (isSaving) {
      hasDeferredUpdate = true;
      return;
    }
    if (getCurrentValue() === savedValue) {
      return;
    }
    isSaving = true;
    // On an error `savedValue` remains stale, so the next update retries.
    await saveValue().catch(() => undefined);
    isSaving = false;
    if (hasDeferredUpdate) {
      hasDeferredUpdate = false;
      void handleStoreUpdate();
    }
  }

  await loadValue().catch(() => undefined);
  savedValue = getCurrentValue();
  store.subscribe(() => void handleStoreUpdate());
}
