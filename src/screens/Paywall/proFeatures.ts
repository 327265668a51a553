import type { Feature } from '../../components/FeatureList/FeatureList';

export const PRO_FEATURES: Feature[] = [
  {
    icon: 'flag-outline',
    tone: 'green',
    title: 'As many goals as you like',
    subtitle: 'Each tracks its own holdings',
  },
  {
    icon: 'shield-check-outline',
    tone: 'violet',
    title: 'ISA and pension allowances',
    subtitle: 'Use them before 5 April',
  },
  {
    icon: 'chart-waterfall',
    tone: 'cyan',
    title: 'See what moved',
    subtitle: 'Your saving, or the market',
  },
  {
    icon: 'widgets-outline',
    tone: 'amber',
    title: 'A bigger widget',
    subtitle: 'Net worth and goal side by side',
  },
  {
    icon: 'tray-arrow-up',
    tone: 'orange',
    title: 'CSV export',
    subtitle: 'Everything, ready for a spreadsheet',
  },
];
