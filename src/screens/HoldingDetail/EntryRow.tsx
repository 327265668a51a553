import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { shallowEqual } from 'react-redux';

import { CardSegment } from '../../components/Card/CardSegment';
import { Icon } from '../../components/Icon/Icon';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { ListRow } from '../../components/ListRow/ListRow';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { getEntryAppearance } from '../../config/entries';
import type { Entry } from '../../domain/entry';
import type { Category } from '../../domain/holding';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { describeEntry } from './describeEntry';
import { themedStyles } from './styles';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

const SWIPE_ACTIONS = {
  edit: { label: 'Edit', icon: 'pencil-outline', color: 'textPrimary' },
  delete: { label: 'Delete', icon: 'trash-can-outline', color: 'textInverse' },
} as const;

interface SwipeActionProps {
  action: keyof typeof SWIPE_ACTIONS;
  isRevealed: boolean;
  onPress(): void;
}

/** An empty box until revealed, because a list mounts two for every row. */
function SwipeAction({
  action,
  isRevealed,
  onPress,
}: SwipeActionProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { label, icon, color } = SWIPE_ACTIONS[action];
  if (!isRevealed) {
    return <View style={styles.swipeAction} />;
  }
  return (
    <Touchable
      aria-label={label}
      haptic="selection"
      onPress={onPress}
      style={[styles.swipeAction, styles[`${action}Action`]]}>
      <Icon name={icon} size={20} color={color} />
      <Text variant="tag" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

interface EntryRowProps {
  entry: Entry;
  category: Category;
  isFirst: boolean;
  isLast: boolean;
}

/** Without a swipe, a press edits the entry and its form can delete it. */
function EntryRowView({
  entry,
  category,
  isFirst,
  isLast,
}: EntryRowProps): ReactNode {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [revealedEntryId, setRevealedEntryId] = useState<string | null>(null);
  const isRevealed = revealedEntryId === entry.id;
  const { title, icon, tone } = getEntryAppearance(entry, category);

  // The list recycles this row for another entry, which must start closed.
  useEffect(() => {
    if (revealedEntryId !== null && !isRevealed) {
      swipeableRef.current?.reset();
      setRevealedEntryId(null);
    }
  }, [revealedEntryId, isRevealed]);

  function openEntryForm(): void {
    swipeableRef.current?.close();
    navigation.navigate('EntryForm', { entryId: entry.id });
  }

  // Swipeable lays these out from the right edge inwards.
  function renderActions(): ReactNode {
    return (
      <>
        <SwipeAction
          action="delete"
          isRevealed={isRevealed}
          onPress={() => deleteEntry(entry)}
        />
        <SwipeAction
          action="edit"
          isRevealed={isRevealed}
          onPress={openEntryForm}
        />
      </>
    );
  }

  return (
    <View style={styles.inset}>
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <Swipeable
          ref={swipeableRef}
          childrenContainerStyle={styles.swipeableRow}
          overshootRight={false}
          renderRightActions={renderActions}
          onSwipeableOpenStartDrag={() => setRevealedEntryId(entry.id)}
          onSwipeableClose={() => setRevealedEntryId(null)}>
          <ListRow
            {...describeEntry(entry, useFormatter(), useToday())}
            leading={<IconBadge icon={icon} tone={tone} />}
            title={title}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => deleteEntry(entry)}
            onPress={() => !isRevealed && openEntryForm()}
          />
        </Swipeable>
      </CardSegment>
    </View>
  );
}

/** A new entry shifts the list, so a refetch gives every row a new object. */
function arePropsEqual(
  { entry: previousEntry, ...previousProps }: EntryRowProps,
  { entry, ...props }: EntryRowProps,
): boolean {
  return (
    shallowEqual(previousEntry, entry) && shallowEqual(previousProps, props)
  );
}

export const EntryRow = memo(EntryRowView, arePropsEqual);
