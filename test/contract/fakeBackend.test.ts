import { CANNED_CODE, FakeBackend } from '../../dev/fakeBackend/FakeBackend';
import { API_CONTRACT } from './apiContract';

test.each(Object.entries(API_CONTRACT))('fake backend: %s', (_title, checkContract) =>
  checkContract({
    baseUrl: 'https://api.brushbook.test',
    fetch: new FakeBackend().fetch,
    readCode: async () => CANNED_CODE,
  }),
);
