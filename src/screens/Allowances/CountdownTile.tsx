import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon/Icon';
import { BlockedReminderNotice } from '../../components/ReminderRow/BlockedReminderNotice';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { useReminder } from '../../hooks/useReminder';
import { useStyles } from '../../hooks/useStyles';
import { Countdown, TaxYearRing } from './Countdown';
import { themedStyles } from './styles';

export function CountdownTile(): ReactNode {
  const styles = useStyles(themedStyles);
  const { status, setIsEnabled } = useReminder('allowance');
  const isOn = status === 'on';

  return (
    <>
      <View style={styles.tile}>
        <Countdown />
        <Touchable
          role="switch"
          aria-checked={isOn}
          aria-label="Remind me before 5 April"
          haptic="toggle"
          onPress={() => setIsEnabled(!isOn)}
          style={styles.reminderSwitch}>
          <TaxYearRing>
            <Icon
              name={isOn ? 'bell-ring' : 'bell-plus-outline'}
              color={isOn ? 'tileAccent' : 'tileText'}
            />
          </TaxYearRing>
          <Text
            variant="tag"
            color={isOn ? 'tileAccent' : 'tileTextSecondary'}
            maxFontSizeMultiplier={1.3}>
            {isOn ? 'Reminder on' : 'Remind me'}
          </Text>
        </Touchable>
      </View>
      {status === 'blocked' && (
        <BlockedReminderNotice onDismiss={() => setIsEnabled(false)} />
      )}
    </>
  );
}
