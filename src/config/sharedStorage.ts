/** The App Group on iOS, and the shared preferences file name on Android. */
export const APP_GROUP_ID = 'group.app.farthing';

/** The summary's key in shared device storage and in key-value storage. */
export const WIDGET_SUMMARY_KEY = 'widgetSummary';
