import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormLayout } from '../../components/Form/FormLayout';
import { Text } from '../../components/Text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  // A step is not a route, so the system does not announce it.
  useAnnouncement(title);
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
