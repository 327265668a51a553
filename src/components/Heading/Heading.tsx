import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text/Text';
import { styles } from './styles';

interface HeadingProps {
  title: string;
  /** `screen` titles a tab, `section` a part of it and `group` one card. */
  level?: 'screen' | 'section' | 'group';
  /** Shown at the end of the line, such as a `Pill` or a total. */
  trailing?: ReactNode;
}

const TEXT_PROPS = {
  screen: { variant: 'title' },
  section: { variant: 'section' },
  group: { variant: 'caption', weight: 'medium', color: 'textSecondary' },
} as const;

export function Heading({
  title,
  level = 'section',
  trailing,
}: HeadingProps): ReactNode {
  return (
    <View style={[styles.line, styles[level]]}>
      <Text role="heading" {...TEXT_PROPS[level]} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}
