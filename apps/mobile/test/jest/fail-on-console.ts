// A test that expects a message replaces the method with `jest.spyOn(console, 'error').mockImplementation()`.
import { format } from 'node:util';

const messages: string[] = [];

function recordConsoleMessages() {
  for (const method of ['error', 'warn'] as const) {
    console[method] = (...values) => void messages.push(`console.${method}: ${format(...values)}`);
  }
}

recordConsoleMessages();

afterEach(() => {
  recordConsoleMessages();
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
