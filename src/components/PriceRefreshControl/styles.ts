import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // iOS draws the spinner behind the content by default.
  control: { zIndex: 1 },
});
