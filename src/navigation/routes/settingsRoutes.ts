import type { AllowanceLimitKind } from '../../domain/settings/allowanceSettings';
import { AboutScreen } from '../../screens/About/AboutScreen';
import { LicencesScreen } from '../../screens/About/LicencesScreen';
import { BackupScreen } from '../../screens/Backup/BackupScreen';
import { CreateBackupScreen } from '../../screens/Backup/CreateBackupScreen';
import { RestoreBackupScreen } from '../../screens/Backup/RestoreBackupScreen';
import { DeleteDataScreen } from '../../screens/DeleteData/DeleteDataScreen';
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
  Backup: { component: BackupScreen, presentation: 'card' },
  CreateBackup: { component: CreateBackupScreen, presentation: 'sheet' },
  RestoreBackup: { component: RestoreBackupScreen, presentation: 'sheet' },
  DeleteData: { component: DeleteDataScreen, presentation: 'sheet' },
  About: { component: AboutScreen, presentation: 'card' },
  Licences: { component: LicencesScreen, presentation: 'card' },
};
