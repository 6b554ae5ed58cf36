import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { disableNetwork, getFirestore } from 'firebase/firestore';
import { restartNetwork, withStallRecovery } from './firestoreRecovery';

// Counts the calls of the real function. A client with no read or write opens no connection.
jest.mock('firebase/firestore', () => {
  const actual = jest.requireActual('firebase/firestore');
  return { ...actual, disableNetwork: jest.fn(actual.disableNetwork) };
});

let firestore;

beforeEach(() => {
  firestore = getFirestore(initializeApp({ projectId: 'demo-ambo' }, randomUUID()));
  disableNetwork.mockClear();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

const startStalledRequest = () => void withStallRecovery(firestore, new Promise(() => {}));

test('restarts once in each interval, however many requests wait', async () => {
  for (let index = 0; index < 5; index += 1) {
    startStalledRequest();
    await jest.advanceTimersByTimeAsync(1000);
  }
  await jest.advanceTimersByTimeAsync(14_000);

  expect(disableNetwork).toHaveBeenCalledTimes(3);
});

test('leaves the restart of a reconnect a whole interval', async () => {
  startStalledRequest();
  await jest.advanceTimersByTimeAsync(5000);
  void restartNetwork(firestore);

  await jest.advanceTimersByTimeAsync(5900);
  expect(disableNetwork).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(200);
  expect(disableNetwork).toHaveBeenCalledTimes(2);
});

test('restarts nothing after the request has settled', async () => {
  await withStallRecovery(firestore, Promise.resolve());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(disableNetwork).not.toHaveBeenCalled();
});
