import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { COLORS } from '../constants/colors';
import { ICON_SIZE } from '../constants/theme';

export const Icon = memo(function DecorativeIcon({ name, size = 'medium', color = COLORS.textMuted }) {
  return <Ionicons aria-hidden name={name} size={ICON_SIZE[size]} color={color} />;
});
