import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button/Button';
import {
  FeatureCard,
  type Feature,
} from '../../components/FeatureList/FeatureList';
import { StickyFooter } from '../../components/Form/StickyFooter';
import { Notice } from '../../components/Notice/Notice';
import { Text } from '../../components/Text/Text';
import { useStyles } from '../../hooks/useStyles';
import { LayoutExamples } from './LayoutExamples';
import { themedStyles } from './styles';

const FEATURES: Feature[] = [
  {
    icon: 'broom',
    tone: 'amber',
    title: 'No need to tidy up',
    subtitle: 'Titles, totals, notes and gaps are fine',
  },
  {
    icon: 'eye-check-outline',
    tone: 'green',
    title: 'You check it first',
    subtitle: 'Nothing is saved until you say so',
  },
  {
    icon: 'cellphone-lock',
    tone: 'violet',
    title: 'It stays on this phone',
    subtitle: 'The file is never uploaded',
  },
];

interface ImportIntroProps {
  refusalMessage: string | null;
  isReading: boolean;
  onPickFile(): Promise<void>;
}

export function ImportIntro({
  refusalMessage,
  isReading,
  onPickFile,
}: ImportIntroProps): ReactNode {
  const styles = useStyles(themedStyles);
  const pickLabel = refusalMessage
    ? 'Choose another file'
    : 'Choose a CSV file';

  return (
    <>
      {/* The key scrolls a new refusal into view. */}
      <ScrollView key={refusalMessage} contentContainerStyle={styles.intro}>
        {refusalMessage === null ? (
          <View style={styles.introTitle}>
            <Text role="heading" variant="title">
              Bring your history
            </Text>
            <Text color="textSecondary">
              Save your spreadsheet of past balances as a CSV file. Any of these
              layouts works.
            </Text>
          </View>
        ) : (
          <Notice
            kind="error"
            title="This file can’t be imported"
            message={refusalMessage}
          />
        )}
        <LayoutExamples />
        <FeatureCard features={FEATURES} />
      </ScrollView>
      <StickyFooter>
        <Button
          label={isReading ? 'Reading your file' : pickLabel}
          isBusy={isReading}
          onPress={onPickFile}
        />
      </StickyFooter>
    </>
  );
}
