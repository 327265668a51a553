import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsPro } from '../../hooks/useIsPro';
import { useProGate } from '../../hooks/useProGate';
import { type ReminderKind, useReminder } from '../../hooks/useReminder';
import type { RowContentProps } from '../ListRow/RowContent';
import { SwitchRow } from '../ListRow/SwitchRow';
import { BlockedReminderNotice } from './BlockedReminderNotice';
import { styles } from './styles';

const ROW_CONTENTS: Record<ReminderKind, RowContentProps> = {
  allowance: {
    icon: 'bell-ring-outline',
    title: 'Allowance reminder',
    subtitle: '30 and 7 days before 5 April',
  },
  monthly: {
    icon: 'calendar-refresh-outline',
    title: 'Monthly reminder',
    subtitle: 'To update your balances',
  },
};

/** A switch for a `ListCard`. The allowance reminder is a Pro feature. */
export function ReminderRow({ kind }: { kind: ReminderKind }): ReactNode {
  const { status, setIsEnabled } = useReminder(kind);
  const runWithPro = useProGate();
  const needsPurchase = !useIsPro() && kind === 'allowance';

  return (
    <View>
      <SwitchRow
        {...ROW_CONTENTS[kind]}
        tag={needsPurchase ? 'PRO' : undefined}
        isOn={status === 'on' && !needsPurchase}
        onChange={
          needsPurchase
            ? () => runWithPro(() => setIsEnabled(true))
            : setIsEnabled
        }
      />
      {status === 'blocked' && !needsPurchase && (
        <View style={styles.notice}>
          <BlockedReminderNotice onDismiss={() => setIsEnabled(false)} />
        </View>
      )}
    </View>
  );
}
