import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});
