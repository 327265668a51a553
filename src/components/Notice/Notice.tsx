import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { getToneColors, type Tone } from '../../styles/tones';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { themedStyles } from './styles';

type NoticeKind = 'info' | 'success' | 'warning' | 'error';

const APPEARANCES: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  info: { icon: 'information-outline', tone: 'cyan' },
  success: { icon: 'check-circle-outline', tone: 'green' },
  warning: { icon: 'alert-outline', tone: 'amber' },
  error: { icon: 'alert-circle-outline', tone: 'red' },
};

interface NoticeProps {
  kind?: NoticeKind;
  icon?: IconName;
  title?: string;
  message: string;
  /** Actions under the message, such as `Pill`s. */
  children?: ReactNode;
}

export function Notice({
  kind = 'info',
  icon,
  title,
  message,
  children,
}: NoticeProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { tone, icon: defaultIcon } = APPEARANCES[kind];
  const { background } = getToneColors(tone, useTheme());

  useAnnouncement(
    kind === 'error' ? [title, message].filter(Boolean).join('. ') : null,
  );

  return (
    <View style={styles.notice}>
      <View style={[styles.tint, { backgroundColor: background }]} />
      <Icon name={icon ?? defaultIcon} tone={tone} size={20} />
      <View style={styles.body}>
        {title !== undefined && <Text weight="semiBold">{title}</Text>}
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}
