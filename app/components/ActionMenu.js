import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { LAYOUT, SIZE, SPACING } from '../constants/theme';
import { AppText, MutedText } from './AppText';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

function ActionRow({ action: { label, icon, isDestructive, disabledReason }, onPress }) {
  const enabledColor = isDestructive ? COLORS.error : COLORS.text;
  const color = disabledReason ? COLORS.textMuted : enabledColor;
  return (
    <Touchable
      label={label}
      accessibilityHint={disabledReason || undefined}
      disabled={Boolean(disabledReason)}
      onPress={onPress}
      style={[LAYOUT.row, styles.row]}
    >
      <Icon name={icon} color={color} />
      <View style={LAYOUT.fill}>
        <AppText color={color}>{label}</AppText>
        {Boolean(disabledReason) && <MutedText variant="caption">{disabledReason}</MutedText>}
      </View>
    </Touchable>
  );
}

/** An action is `{ label, icon, onPress, isDestructive?, disabledReason? }`; falsy ones are skipped. */
export function ActionDialog({ title, actions, onClose }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }
  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map((action) => (
          <ActionRow key={action.label} action={action} onPress={() => runAction(action)} />
        ))}
      </View>
    </Dialog>
  );
}

/** A button that opens an ActionDialog. It is hidden when there is no action. */
export function ActionMenu({ title, actions, variant }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        variant={variant}
        label={`Actions for ${title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionDialog title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: SIZE.field, gap: SPACING.md } });
