import { toStorageEntries } from '../storedData';
import { FakeClipboard } from './FakeClipboard';
import { FakeStorage } from './FakeStorage';

/** `stored` is `{ settings, units, recents }`, as an earlier launch would have left it. */
export function createFakeServices(stored = {}) {
  return {
    storage: new FakeStorage(toStorageEntries(stored)),
    clipboard: new FakeClipboard(),
    haptics: { trigger: jest.fn() },
    appearance: { setTheme: jest.fn() },
  };
}
