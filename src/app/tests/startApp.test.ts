import { createFakeServices } from '../../../dev/standIns/createFakeServices';
import { startApp } from '../bootstrap/startApp';

test('a second mount with the same services uses the same store', async () => {
  const services = createFakeServices();

  const [first, second] = await Promise.all([startApp(services), startApp(services)]);

  expect(second.dependencies.store).toBe(first.dependencies.store);
});
