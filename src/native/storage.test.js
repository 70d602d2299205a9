import {createStorage} from './storage';

const KEYS = Array.from({length: 1200}, (_, index) => `key${index}`);
const VALUES_BY_KEY = Object.fromEntries(
  KEYS.map(key => [key, `value of ${key}`]),
);

function checkParameterLimit(keys) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
}

function createFixture() {
  const values = new Map();
  const database = {
    getAllKeys: async () => [...values.keys()],
    async getMany(keys) {
      checkParameterLimit(keys);
      const storedKeys = keys.filter(key => values.has(key));
      return Object.fromEntries(storedKeys.map(key => [key, values.get(key)]));
    },
    setMany: jest.fn(async entries => {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    }),
    async removeMany(keys) {
      checkParameterLimit(keys);
      keys.forEach(key => values.delete(key));
    },
  };
  return {database, storage: createStorage(() => database)};
}

test("reads more keys than SQLite's parameter limit", async () => {
  const {storage} = createFixture();
  await storage.setMany(VALUES_BY_KEY);

  expect(await storage.getMany(KEYS)).toEqual(Object.values(VALUES_BY_KEY));
});

test("removes more keys than SQLite's parameter limit", async () => {
  const {storage} = createFixture();
  await storage.setMany(VALUES_BY_KEY);

  await storage.removeMany(KEYS);

  expect(await storage.getAllKeys()).toEqual([]);
});

test('writes any number of keys in one transaction', async () => {
  const {database, storage} = createFixture();

  await storage.setMany(VALUES_BY_KEY);

  expect(database.setMany).toHaveBeenCalledTimes(1);
});

test('reads an absent key as null', async () => {
  const {storage} = createFixture();

  expect(await storage.getMany(['absent'])).toEqual([null]);
});
