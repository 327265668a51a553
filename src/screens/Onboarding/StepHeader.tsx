import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton/IconButton';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

const STEP_COUNT = 3;

interface StepHeaderProps {
  stepIndex: number;
  onBack(): void;
}

export function StepHeader({ stepIndex, onBack }: StepHeaderProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.topBar}>
      {stepIndex > 0 && (
        <View style={styles.backButton}>
          <IconButton
            icon="chevron-left"
            variant="plain"
            accessibilityLabel="Back"
            onPress={onBack}
          />
        </View>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${STEP_COUNT}`}
        style={styles.segments}>
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index <= stepIndex && styles.completedSegment,
            ]}
          />
        ))}
      </View>
    </View>
  );
}
