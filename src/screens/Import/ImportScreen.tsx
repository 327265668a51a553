import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader/NavigationHeader';
import { QueryView } from '../../components/QueryView/QueryView';
import { Screen } from '../../components/Screen/Screen';
import { useSelectedGoal } from '../../hooks/useGoals';
import { useImportFile } from '../../hooks/useImportFile';
import { ImportIntro } from './ImportIntro';
import { ImportReview } from './ImportReview';

export function ImportScreen(): ReactNode {
  const { loadedImport, refusalMessage, isReading, pickFile, changeDateOrder } =
    useImportFile();
  const goalQuery = useSelectedGoal();

  if (loadedImport === null) {
    return (
      <Screen>
        <NavigationHeader title="Import" />
        <ImportIntro
          refusalMessage={refusalMessage}
          isReading={isReading}
          onPickFile={pickFile}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <NavigationHeader
        title="Review import"
        trailing={
          <IconButton
            icon="folder-open-outline"
            accessibilityLabel="Choose another file"
            onPress={pickFile}
          />
        }
      />
      <QueryView query={goalQuery}>
        {goal => (
          <ImportReview
            loadedImport={loadedImport}
            goal={goal}
            onChangeDateOrder={changeDateOrder}
          />
        )}
      </QueryView>
    </Screen>
  );
}
