import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button/Button';
import type { GoalEstimateProps } from '../../components/GoalFields/GoalEstimate';
import { GoalFields } from '../../components/GoalFields/GoalFields';
import { useStyles } from '../../hooks/useStyles';
import { StepLayout } from './StepLayout';
import { themedStyles } from './styles';

interface GoalStepProps extends GoalEstimateProps {
  onContinue(): void;
}

export function GoalStep({
  onContinue,
  ...fieldProps
}: GoalStepProps): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  return (
    <StepLayout
      title="What are you saving for?"
      footer={<Button label="Continue" onPress={onContinue} />}>
      <GoalFields {...fieldProps} />
      <View style={styles.footnote}>
        <Button
          label="Restore a backup"
          variant="text"
          onPress={() => navigation.navigate('RestoreBackup')}
          style={styles.restoreButton}
        />
      </View>
    </StepLayout>
  );
}
