import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormLayout } from '../../components/Form/FormLayout';
import { Text } from '../../components/Text/Text';
import { useStyles } from '../../hooks/useStyles';
import { themedStyles } from './styles';

interface StepLayoutProps {
  title: string;
  message?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  title,
  message,
  footer,
  children,
}: StepLayoutProps): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <FormLayout footer={footer}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message !== undefined && <Text color="textSecondary">{message}</Text>}
      </View>
      {children}
    </FormLayout>
  );
}
