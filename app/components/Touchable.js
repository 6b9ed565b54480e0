import { Pressable, StyleSheet } from 'react-native';

export function Touchable({ role = 'button', label, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
