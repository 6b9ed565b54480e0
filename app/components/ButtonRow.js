import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';

/** Lays buttons side by side, and wraps them when their labels need the room. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
