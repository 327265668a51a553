import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../styles/tokens';

export const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
