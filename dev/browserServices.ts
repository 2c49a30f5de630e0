import type { Services } from '../src/utils/services';

export const browserServices: Services = {
  storage: {
    get: async key => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async key => localStorage.removeItem(key),
  },
  clipboard: {
    getString: () => navigator.clipboard.readText(),
    setString: text => navigator.clipboard.writeText(text),
  },
  haptics: { trigger: () => undefined },
  appearance: {
    setTheme: theme => {
      document.documentElement.style.colorScheme = theme === 'system' ? '' : theme;
    },
  },
};
