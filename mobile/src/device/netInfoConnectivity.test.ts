import NetInfo from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from './netInfoConnectivity';

it("checks only the Tidystar server's health route", () => {
  createNetInfoConnectivity('https://api.example.com');

  const expected = { reachabilityUrl: 'https://api.example.com/healthz', useNativeReachability: false };
  expect(NetInfo.configure).toHaveBeenLastCalledWith(expected);
});

it('reports no change while a check is in flight', () => {
  const listener = jest.fn();
  createNetInfoConnectivity('https://api.example.com').subscribe(listener);
  const [emitState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  [false, null, true].forEach((isInternetReachable) => emitState({ isInternetReachable }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
