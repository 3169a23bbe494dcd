const { format } = require('node:util');

/** Reanimated cannot scroll without native views. The browser tests cover scrolling. */
const EXPECTED_MESSAGE = '[Reanimated] scrollTo() is not supported with Jest.';

let messages = [];

function recordMessage(...values) {
  const message = format(...values);
  if (!message.startsWith(EXPECTED_MESSAGE)) messages.push(message);
}

beforeEach(() => {
  messages = [];
  console.warn = recordMessage;
  console.error = recordMessage;
});

afterEach(() => {
  expect(messages).toEqual([]);
});
