import { View } from 'react-native';
import { LAYOUT } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function IconLine({ icon, color, children }) {
  return (
    <View style={LAYOUT.row}>
      <Icon name={icon} size="small" color={color} />
      <AppText variant="detail" color={color} style={LAYOUT.fill}>
        {children}
      </AppText>
    </View>
  );
}
