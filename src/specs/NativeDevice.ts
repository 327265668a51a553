import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Unaffected by wall clock changes, and advances while the device sleeps. */
  getMonotonicMs(): number;
  /** Creates, if absent, a directory that device backups exclude. */
  createDatabaseDirectory(): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FarthingDevice');
