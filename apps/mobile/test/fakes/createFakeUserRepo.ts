import { CorruptDataError } from '@tiantian/core';

/** An in-memory UserRepo. Tests add sections to the three sets to make their reads or writes fail. */
export function createFakeUserRepo(initialData = {}) {
  const values = new Map(Object.entries(initialData));
  const corruptSections = new Set();
  const unreadableSections = new Set();
  const unwritableSections = new Set();
  return {
    values,
    corruptSections,
    unreadableSections,
    unwritableSections,
    async read(section) {
      if (unreadableSections.has(section)) throw new Error(`Simulated read failure for section "${section}"`);
      if (corruptSections.has(section)) throw new CorruptDataError(section);
      return values.get(section) ?? null;
    },
    async write(section, value) {
      if (unwritableSections.has(section)) throw new Error(`Simulated write failure for section "${section}"`);
      corruptSections.delete(section);
      values.set(section, value);
    },
  };
}
