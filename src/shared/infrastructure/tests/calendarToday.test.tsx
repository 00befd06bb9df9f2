import { act, renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/standIns/createFakeServices';
import { DependenciesContext, type Dependencies } from '../dependencies';
import { useToday } from '../useToday';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderToday(now: string) {
  const services = createFakeServices({ now });
  const { result } = renderHook(useToday, {
    wrapper: ({ children }) => (
      <DependenciesContext value={services as unknown as Dependencies}>
        {children}
      </DependenciesContext>
    ),
  });
  return { ...services, result };
}

test('the date changes at local midnight while the app is open', () => {
  const { clock, result } = renderToday('2027-03-10T23:59');

  clock.advanceTime(60_000);
  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-03-11');
});

test('the date changes when the app returns to the foreground', () => {
  const { clock, lifecycle, result } = renderToday('2027-03-10T12:00');
  act(() => lifecycle.setForeground(false));

  clock.setNow('2027-03-15T08:00');
  act(() => lifecycle.setForeground(true));

  expect(result.current).toBe('2027-03-15');
});
