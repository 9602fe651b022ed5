import { test as baseTest, expect } from '@playwright/test';

/** Fails a test during which the app logs an error, such as React's for text outside a Text element. */
export const test = baseTest.extend({
  async page({ page }, provide) {
    const errorMessages = [];
    page.on('console', (message) => {
      // The browser's own report of a failed request has no arguments.
      if (message.type() === 'error' && message.args().length > 0) errorMessages.push(message.text());
    });
    await provide(page);
    expect(errorMessages).toEqual([]);
  },
});
