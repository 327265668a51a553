import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ColorName } from '../../styles/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { styles } from './styles';

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  tag?: string;
  subtitle?: string;
  /** A badge. Use `icon` for a bare icon, as in Settings. */
  leading?: ReactNode;
  icon?: IconName;
  /** A bold figure at the end of the row. */
  value?: string;
  valueColor?: ColorName;
  valueCaption?: string;
  valueCaptionColor?: ColorName;
  /** Secondary text at the end of the row, such as a setting's value. */
  detail?: string;
}

export function getRowLabel(content: RowContentProps): string {
  const { title, tag, subtitle, value, valueCaption, detail } = content;
  return [title, tag, subtitle, value, valueCaption, detail]
    .filter(Boolean)
    .join(', ');
}

export function RowContent({
  title,
  titleColor,
  tag,
  subtitle,
  leading,
  icon,
  value,
  valueColor,
  valueCaption,
  valueCaptionColor = 'textSecondary',
  detail,
}: RowContentProps): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <>
      {leading}
      {icon && <Icon name={icon} color={titleColor ?? 'textSecondary'} />}
      <View style={isStacked ? styles.stackedColumns : styles.columns}>
        <View style={!isStacked && styles.textColumn}>
          <View style={styles.titleLine}>
            <Text
              weight="medium"
              color={titleColor}
              numberOfLines={isStacked ? 4 : 2}
              style={styles.title}>
              {title}
            </Text>
            {tag !== undefined && <Tag label={tag} />}
          </View>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <View style={!isStacked && styles.valueColumn}>
            <Text weight="bold" color={valueColor}>
              {value}
            </Text>
            {valueCaption !== undefined && (
              <Text variant="caption" color={valueCaptionColor}>
                {valueCaption}
              </Text>
            )}
          </View>
        )}
        {detail !== undefined && <Text color="textSecondary">{detail}</Text>}
      </View>
    </>
  );
}
