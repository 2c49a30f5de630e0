import { format } from 'node:util';

// All three come from react-native-draggable-flatlist.
const LIBRARY_WARNING =
  /InteractionManager has been deprecated|outdated JSX transform|Dependencies should only be used on the web/;

let warnings;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  warnings = [];
  const recordWarning = (...values) => warnings.push(format(...values));
  jest.spyOn(console, 'warn').mockImplementation(recordWarning);
  jest.spyOn(console, 'error').mockImplementation(recordWarning);
});

afterEach(() => {
  const unexpectedWarnings = warnings.filter(warning => !LIBRARY_WARNING.test(warning));
  if (unexpectedWarnings.length > 0) {
    throw new Error(`The test logged warnings:\n${unexpectedWarnings.join('\n')}`);
  }
});
