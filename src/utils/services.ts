import type { ThemeSetting } from './theme';

export type Storage = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
};

/** These three types need no vibration permission on Android 11 and later. */
type HapticType = 'keyboardTap' | 'confirm' | 'reject';

/** The platform features that an entry point passes to `App`. */
export type Services = {
  storage: Storage;
  clipboard: {
    getString: () => Promise<string>;
    setString: (text: string) => Promise<void> | void;
  };
  haptics: { trigger: (type: HapticType) => void };
  appearance: { setTheme: (theme: ThemeSetting) => void };
};
