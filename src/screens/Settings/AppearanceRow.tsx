import type { ReactNode } from 'react';

import type { IconName } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { type Appearance, APPEARANCES } from '../../domain/settings/settings';
import { useDialogs } from '../../hooks/useDialogs';
import { useApplySettings, useSettings } from '../../hooks/useSettings';

const OPTIONS: Record<Appearance, { label: string; icon: IconName }> = {
  system: { label: 'System', icon: 'cellphone' },
  light: { label: 'Light', icon: 'white-balance-sunny' },
  dark: { label: 'Dark', icon: 'weather-night' },
};

export function AppearanceRow(): ReactNode {
  const { appearance } = useSettings();
  const applySettings = useApplySettings();
  const { chooseOption } = useDialogs();

  async function chooseAppearance(): Promise<void> {
    const chosenAppearance = await chooseOption({
      title: 'Appearance',
      options: APPEARANCES.map(value => ({
        ...OPTIONS[value],
        value,
        isSelected: value === appearance,
      })),
    });
    if (chosenAppearance !== null) {
      applySettings({ appearance: chosenAppearance });
    }
  }

  return (
    <ListRow
      icon="brightness-6"
      title="Appearance"
      detail={OPTIONS[appearance].label}
      hasChevron
      onPress={chooseAppearance}
    />
  );
}
