import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { COLORS } from '../constants/colors';
import { LAYOUT, SIZE } from '../constants/theme';
import { MutedText } from './AppText';

/** The progress of running work, as a `fraction` from 0 to 1. */
export function ProgressLine({ label, fraction }) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={LAYOUT.tightStack}
    >
      <MutedText>{label}</MutedText>
      <Bar
        progress={fraction}
        width={null}
        height={SIZE.progressBar}
        borderWidth={0}
        color={COLORS.primary}
        unfilledColor={COLORS.border}
      />
    </View>
  );
}
