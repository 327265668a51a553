import type { Connectivity } from '../src/services/connectivity';
import { createEmitter } from './emitter';

export interface FakeConnectivity extends Connectivity {
  readonly isConnected: boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const emitter = createEmitter<boolean>();
  const connectivity = {
    isConnected: true,
    subscribe(listener: (isConnected: boolean) => void): () => void {
      listener(connectivity.isConnected);
      return emitter.subscribe(listener);
    },
    setConnected(isConnected: boolean): void {
      connectivity.isConnected = isConnected;
      emitter.emit(isConnected);
    },
  };
  return connectivity;
}
