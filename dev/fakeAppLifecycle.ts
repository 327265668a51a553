import type {
  AppLifecycle,
  AppLifecycleState,
} from '../src/services/appLifecycle';
import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: AppLifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { subscribe, emit } = createEmitter<AppLifecycleState>();
  return { subscribe, setState: emit };
}
