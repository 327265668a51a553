import type { Connectivity } from '../src/services/connectivity';
import { createEmitter } from './emitter';

export interface FakeConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const emitter = createEmitter<boolean>();
  let isCurrentlyConnected = true;
  return {
    subscribe(listener) {
      listener(isCurrentlyConnected);
      return emitter.subscribe(listener);
    },
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      emitter.emit(isConnected);
    },
  };
}
