import { AppState, BackHandler } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { createNativeLifecycle } from '../../../src/platform/native/createNativeLifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

const subscription = { remove: jest.fn() };
const addStateListener = jest
  .spyOn(AppState, 'addEventListener')
  .mockReturnValue(subscription);
const addBackListener = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue(subscription);
const lifecycle = createNativeLifecycle();

beforeEach(() => jest.clearAllMocks());

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('reports the status %s as %s', (status, expectedState) => {
  AppState.currentState = status;

  expect(lifecycle.getState()).toBe(expectedState);
});

test('forwards state changes', () => {
  const listener = jest.fn();
  lifecycle.subscribeToState(listener);

  addStateListener.mock.calls[0][1]('background');

  expect(listener).toHaveBeenCalledWith('background');
});

test('consumes the Back button', () => {
  const listener = jest.fn();
  lifecycle.subscribeToBackPress(listener);

  const isConsumed = addBackListener.mock.calls[0][1]();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

test.each(['subscribeToState', 'subscribeToBackPress'] as const)(
  '%s returns a function that unsubscribes',
  (method) => {
    const unsubscribe = lifecycle[method](jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  },
);

test('fades the splash out', async () => {
  await lifecycle.hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
