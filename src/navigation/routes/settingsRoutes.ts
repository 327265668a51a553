import type { AllowanceLimitKind } from '../../domain/settings/allowanceSettings';
import { AllowanceLimitFormScreen } from '../../screens/SettingForms/AllowanceLimitFormScreen';
import { BirthDateFormScreen } from '../../screens/SettingForms/BirthDateFormScreen';
import { GrowthRateFormScreen } from '../../screens/SettingForms/GrowthRateFormScreen';
import { PensionAccessAgeFormScreen } from '../../screens/SettingForms/PensionAccessAgeFormScreen';
import type { RouteTable } from './routeTable';

export type SettingsParamList = {
  GrowthRateForm: undefined;
  BirthDateForm: undefined;
  AllowanceLimitForm: { kind: AllowanceLimitKind };
  PensionAccessAgeForm: undefined;
  Backup: undefined;
  CreateBackup: undefined;
  RestoreBackup: undefined;
  DeleteData: undefined;
  About: undefined;
  Licences: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  GrowthRateForm: { component: GrowthRateFormScreen, presentation: 'sheet' },
  BirthDateForm: { component: BirthDateFormScreen, presentation: 'sheet' },
  AllowanceLimitForm: {
    component: AllowanceLimitFormScreen,
    presentation: 'sheet',
  },
  PensionAccessAgeForm: {
    component: PensionAccessAgeFormScreen,
    presentation: 'sheet',
  },
};
