import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../styles/tones';
import type { IconName } from '../Icon/Icon';
import { IconBadge } from '../IconBadge/IconBadge';
import { Text } from '../Text/Text';
import { styles } from './styles';

const BADGE_SIZE = 64;

interface BadgeMessageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** A centred badge, heading and explanation that introduce a card or a sheet. */
export function BadgeMessage({
  icon,
  tone,
  title,
  message,
}: BadgeMessageProps): ReactNode {
  return (
    <View style={styles.column}>
      <IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />
      <Text
        role="heading"
        variant="section"
        align="center"
        style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}
