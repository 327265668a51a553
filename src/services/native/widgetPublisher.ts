import SharedGroupPreferences from 'react-native-shared-group-preferences';

import { APP_GROUP_ID, WIDGET_SUMMARY_KEY } from '../../config/sharedStorage';
import NativeWidgets from '../../specs/NativeWidgets';
import type { WidgetPublisher } from '../widgetPublisher';

export const widgetPublisher: WidgetPublisher = {
  async publish(summaryJson) {
    await SharedGroupPreferences.setItem(
      WIDGET_SUMMARY_KEY,
      // The library cannot remove a key. Readers treat '' as no summary.
      summaryJson ?? '',
      APP_GROUP_ID,
      // Without this option, Android writes to public external storage.
      { useAndroidSharedPreferences: true },
    );
    await NativeWidgets.reloadWidgets();
  },
};
