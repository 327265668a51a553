import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import {
  type DialogRequest,
  type Dialogs,
  DialogsContext,
} from '../../hooks/useDialogs';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useStyles } from '../../hooks/useStyles';
import { DialogSheet } from './DialogSheet';
import { themedStyles } from './styles';

export function DialogProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const styles = useStyles(themedStyles);
  const isLocked = useIsLocked();
  const [openDialog, setOpenDialog] = useState<ReactNode>(null);

  const dialogs = useMemo((): Dialogs => {
    function chooseOption<Value>(
      request: DialogRequest<Value>,
    ): Promise<Value | null> {
      Keyboard.dismiss();
      return new Promise(resolve => {
        function closeDialog(value: Value | null): void {
          setOpenDialog(null);
          resolve(value);
        }
        setOpenDialog(<DialogSheet request={request} onClose={closeDialog} />);
      });
    }

    return {
      chooseOption,
      confirmAction: async ({ confirmLabel, isDestructive, ...request }) => {
        const options = [{ value: true, label: confirmLabel, isDestructive }];
        return (
          (await chooseOption({ ...request, options, layout: 'buttons' })) ??
          false
        );
      },
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      <View
        aria-hidden={openDialog !== null}
        collapsable={false}
        style={styles.appContent}>
        {children}
      </View>
      {!isLocked && openDialog}
    </DialogsContext>
  );
}
