import { AppState } from 'react-native';
import { appLifecycle } from '../appLifecycle';

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('state "%s" gives isForeground %s', (state, expectedIsForeground) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsForeground);
});

test('unsubscribing removes the listener', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });

  const unsubscribe = appLifecycle.subscribe(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
