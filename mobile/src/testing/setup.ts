import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { httpClient } from '../services/client';
import { queryClient } from '../services/queryClient';
import { endSession } from '../services/session';
import { useRevocationStore } from '../services/sessionRevocation';
import { apiStub, handleStubRequest } from './apiStub';
import { FakeWebSocket } from './FakeWebSocket';

const TEST_TIMEOUT_MS = 60_000;

// The first test of a file also pays for loading React Native's lazy modules.
jest.setTimeout(TEST_TIMEOUT_MS);
configure({ asyncUtilTimeout: 10_000 });

httpClient.defaults.adapter = handleStubRequest;
Object.assign(globalThis, { WebSocket: FakeWebSocket });

// The default scheduler uses a timer, which would deliver updates after act() has returned.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

// The next batch of rows would render on a timer, outside act(). Jest has no layout, so that batch is always empty.
Object.assign(FlatList, { defaultProps: { updateCellsBatchingPeriod: TEST_TIMEOUT_MS } });

// Garbage collection timers would keep the Jest process alive.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaultOptions.queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...defaultOptions.mutations, gcTime: Infinity },
});

afterEach(async () => {
  await cleanup();
  endSession();
  useRevocationStore.setState({ tokens: [] });
  apiStub.reset();
  FakeWebSocket.instances = [];
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
