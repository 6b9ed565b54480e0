import { AppText } from '../../components/AppText';
import { COLORS } from '../../constants/colors';

export function MarkText({ mark, children }) {
  const isScored = mark.status === 'scored';
  return (
    <AppText variant={isScored ? 'subheading' : 'strong'} color={isScored ? COLORS.primary : COLORS.warning}>
      {children}
    </AppText>
  );
}
