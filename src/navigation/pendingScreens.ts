export { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
export { AllowancesScreen } from '../screens/Allowances/AllowancesScreen';
export { HoldingsScreen } from '../screens/Holdings/HoldingsScreen';
export { HomeScreen } from '../screens/Home/HomeScreen';
export { PlanScreen } from '../screens/Plan/PlanScreen';
export { SettingsScreen } from '../screens/Settings/SettingsScreen';
