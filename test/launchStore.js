import { pasteFromClipboard } from '../src/store/clipboardThunks';
import { createAppStore } from '../src/store/createAppStore';
import { pressKey } from '../src/store/inputThunks';
import { selectFieldText, selectInputMessage, selectRows } from '../src/store/selectors';
import { createFakeServices } from './fakes/createFakeServices';

const KEY_BY_CHARACTER = { '=': 'equals', '<': 'backspace', C: 'clear' };

/** Creates a real store over `services`, with shorthands for its common inputs and outputs. */
export async function launchStoreWith(services) {
  const { dispatch, getState } = await createAppStore(services);
  return {
    ...services,
    dispatch,
    getState,
    pressKeys(keys) {
      [...keys].forEach(character => dispatch(pressKey(KEY_BY_CHARACTER[character] ?? character)));
    },
    async paste(text) {
      services.clipboard.text = text;
      await dispatch(pasteFromClipboard());
    },
    async relaunch() {
      await flushPromises();
      return launchStoreWith(services);
    },
    getField: () => selectFieldText(getState()),
    getMessage: () => selectInputMessage(getState())?.text,
    getToast: () => (getState().toast.isVisible ? getState().toast.content.message : undefined),
    getRows: () =>
      Object.fromEntries(selectRows(getState()).map(row => [row.unitId, row.valueText])),
    getRecentValues: () => getState().recents.map(recent => recent.inputValue),
  };
}

export function launchStore(stored) {
  return launchStoreWith(createFakeServices(stored));
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
