import { FakeStorage } from '../FakeStorage';

test('a call with 999 keys is rejected', async () => {
  const keys = Array.from({ length: 999 }, (_, index) => `key${index}`);

  await expect(new FakeStorage().getMany(keys)).rejects.toThrow('fewer than 999 keys');
});

test('a row over 2 MB of UTF-8 rejects the whole write', async () => {
  const storage = new FakeStorage();

  const write = storage.setMany({ small: '1', large: 'é'.repeat(1_100_000) });

  await expect(write).rejects.toThrow('"large" exceeds 2097152 bytes');
  expect(await storage.getAllKeys()).toEqual([]);
});

function writeThreeRows(storage: FakeStorage) {
  return Promise.allSettled(['a', 'b', 'c'].map(key => storage.setMany({ [key]: '1' })));
}

test('failAtWrite rejects only that write', async () => {
  const storage = new FakeStorage();
  storage.failAtWrite(2);

  await writeThreeRows(storage);

  expect(await storage.getAllKeys()).toEqual(['a', 'c']);
});

test('interruptAtWrite rejects that write and all later ones', async () => {
  const storage = new FakeStorage();
  storage.interruptAtWrite(2);

  await writeThreeRows(storage);

  expect(await storage.getAllKeys()).toEqual(['a']);
});
