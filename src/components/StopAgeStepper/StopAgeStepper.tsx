import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_AGE } from '../../domain/limits';
import { useStyles } from '../../hooks/useStyles';
import { announceMessage } from '../../utils/announceMessage';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { themedStyles } from './styles';

interface StopAgeStepperProps {
  stopAge: number;
  currentAge: number;
  onChange(stopAge: number): void;
}

/** The last row of a card, under a separator. */
export function StopAgeStepper({
  stopAge,
  currentAge,
  onChange,
}: StopAgeStepperProps): ReactNode {
  const styles = useStyles(themedStyles);

  function changeStopAge(age: number): void {
    onChange(age);
    announceMessage(`Age ${age}`);
  }

  return (
    <View style={styles.row}>
      <Text weight="medium">Try another age</Text>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          variant="fill"
          accessibilityLabel="Stop a year earlier"
          isDisabled={stopAge <= currentAge}
          onPress={() => changeStopAge(stopAge - 1)}
        />
        <Text
          variant="subheading"
          align="center"

          style={styles.age}>
          {stopAge}
        </Text>
        <IconButton
          icon="plus"
          variant="fill"
          accessibilityLabel="Stop a year later"
          isDisabled={stopAge >= MAX_AGE}
          onPress={() => changeStopAge(stopAge + 1)}
        />
      </View>
    </View>
  );
}
