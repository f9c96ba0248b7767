import {format} from 'node:util';

// React reports misuse, such as a missing key, only through console.error.
let consoleErrorSpy;

beforeEach(() => {
  jest.clearAllTimers();
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => {
  const messages = consoleErrorSpy.mock.calls.map(args => format(...args));
  consoleErrorSpy.mockRestore();
  if (messages.length > 0) {
    throw new Error(`Unexpected console.error: ${messages[0]}`);
  }
});
