import { format } from 'node:util';

let messages: string[] = [];
let expectedTexts: string[] = [];

/** Any other warning or error on the console fails the test, and so does the absence of this one. */
export function expectConsoleMessage(text: string) {
  expectedTexts.push(text);
}

/** An error for a fake to throw, which the app must log. */
export function createLoggedError(message: string) {
  expectConsoleMessage(message);
  return new Error(message);
}

beforeEach(() => {
  messages = [];
  expectedTexts = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  const unexpectedMessages = messages.filter(
    (message) => !expectedTexts.some((text) => message.includes(text)),
  );
  expect(unexpectedMessages).toEqual([]);
  for (const text of expectedTexts) expect(messages.join('\n')).toContain(text);
});
