import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DialogOption, DialogRequest } from '../../hooks/useDialogs';
import { useHaptics } from '../../hooks/useHaptics';
import { useStyles } from '../../hooks/useStyles';
import { Button, type ButtonVariant } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';
import { themedStyles } from './styles';

interface DialogOptionsProps<Value> {
  request: DialogRequest<Value>;
  onSelect(value: Value): void;
}

function getButtonVariant(
  option: DialogOption<unknown>,
  index: number,
): ButtonVariant {
  if (option.isDestructive) {
    return 'destructive';
  }
  return index === 0 ? 'primary' : 'secondary';
}

export function DialogOptions<Value>({
  request,
  onSelect,
}: DialogOptionsProps<Value>): ReactNode {
  const styles = useStyles(themedStyles);
  const triggerHaptic = useHaptics();

  if (request.layout === 'buttons') {
    return (
      <View style={styles.buttons}>
        {request.options.map((option, index) => (
          <Button
            key={option.label}
            label={option.label}
            variant={getButtonVariant(option, index)}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.list}>
      {request.options.map((option, index) => (
        <ListRow
          key={index}
          icon={option.icon}
          title={option.label}
          titleColor={option.isDestructive ? 'negative' : undefined}
          subtitle={option.description}
          tag={option.tag}
          trailing={option.isSelected && <Icon name="check" color="positive" />}
          accessibilityLabel={
            option.isSelected ? `${option.label}, selected` : undefined
          }
          onPress={() => {
            triggerHaptic('selection');
            onSelect(option.value);
          }}
        />
      ))}
    </View>
  );
}
