import { type ReactNode, useCallback } from 'react';
import { Platform, Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnimatedFraction } from '../../hooks/useAnimatedFraction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DialogRequest } from '../../hooks/useDialogs';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../styles/tokens';
import { Button } from '../Button/Button';
import { Overlay } from '../Overlay/Overlay';
import { Text } from '../Text/Text';
import { DialogOptions } from './DialogOptions';
import { themedStyles } from './styles';

interface DialogSheetProps<Value> {
  request: DialogRequest<Value>;
  onClose(value: Value | null): void;
}

export function DialogSheet<Value>({
  request,
  onClose,
}: DialogSheetProps<Value>): ReactNode {
  const { title, message, cancelLabel = 'Cancel' } = request;
  const styles = useStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const cancelDialog = useCallback(() => onClose(null), [onClose]);
  useHardwareBack(cancelDialog);
  // On iOS the overlay moves VoiceOver's focus to the title.
  useAnnouncement(Platform.OS === 'android' ? title : null);

  const entrance = useAnimatedFraction(1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: entrance.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - entrance.get()) * 100}%` }],
  }));

  return (
    <Overlay isModal>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={cancelDialog}
          style={styles.appContent}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={cancelDialog}
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom + spacing.sm },
          sheetStyle,
        ]}>
        <ScrollView alwaysBounceVertical={false}>
          <View style={styles.header}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="textSecondary">{message}</Text>
            )}
          </View>
          <DialogOptions request={request} onSelect={onClose} />
        </ScrollView>
        <Button
          label={cancelLabel}
          variant="text"
          onPress={cancelDialog}
          style={styles.cancelButton}
        />
      </Animated.View>
    </Overlay>
  );
}
