const listeners = new Set<(state: { isConnected: boolean }) => void>();
let isConnected = true;

export function setIsConnected(value: boolean) {
  isConnected = value;
  for (const listener of listeners) listener({ isConnected });
}

export default {
  addEventListener: (listener) => {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
