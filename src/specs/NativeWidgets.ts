import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Redraws the widgets and updates the watch from shared device storage. */
  reloadWidgets(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FarthingWidgets');
