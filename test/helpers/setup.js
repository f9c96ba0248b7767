import {format} from 'node:util';

// React reports misuse, such as a missing key, only through console.error.
const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();

beforeEach(() => {
  jest.clearAllTimers();
});

afterEach(() => {
  const [firstCall] = consoleErrorSpy.mock.calls;
  consoleErrorSpy.mockClear();
  if (firstCall) {
    throw new Error(`Unexpected console.error: ${format(...firstCall)}`);
  }
});
