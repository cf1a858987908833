import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatusService } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test("disables NetInfo's requests to a third-party host", () => {
  createNetworkStatusService();
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkStatusService().subscribe(listener);
  const [netInfoListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  netInfoListener({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});
