import { setStringAsync } from 'expo-clipboard';
import { StyleSheet, View } from 'react-native';
import { AppText, MutedText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconLine } from '../../components/IconLine';
import { COLORS } from '../../constants/colors';
import { LAYOUT } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { useInstitute } from '../../hooks/useLookups';
import { usePermission } from '../../hooks/useSession';
import { shareText } from '../../utils/shareText';
import { showSuccessToast } from '../../utils/toasts';

export function JoinCode({ batch }) {
  const institute = useInstitute();
  const action = useAction();
  const regeneration = useCommand('regenerateBatchCode');
  const canRegenerate = usePermission('manageBatches');
  const { code } = batch;
  if (!code) return <IconLine icon="key-outline">Its join code comes when it syncs</IconLine>;

  async function copyCode() {
    await setStringAsync(code);
    showSuccessToast('Code copied');
  }

  function regenerateCode() {
    const message = `${code} will stop working. Requests that are already pending stay.`;
    const confirmation = { title: 'Make a new join code?', message, confirmLabel: 'Make a new code' };
    regeneration.run({ id: batch.id }, { confirmation, successMessage: 'New code made' });
  }

  const invitation = `Join ${batch.name} at ${institute.name} with the code ${code}.`;
  return (
    <View style={LAYOUT.wrap}>
      <View style={styles.code}>
        <MutedText variant="caption">Join code</MutedText>
        <AppText selectable variant="heading" color={COLORS.primaryDark}>
          {code}
        </AppText>
      </View>
      <View style={LAYOUT.row}>
        <IconButton
          variant="soft"
          icon="copy-outline"
          label="Copy code"
          onPress={() => action.run(copyCode)}
        />
        <IconButton
          variant="soft"
          icon="share-social-outline"
          label="Share code"
          onPress={() => action.run(() => shareText(invitation))}
        />
        {canRegenerate && (
          <IconButton
            variant="soft"
            icon="refresh"
            label="New code"
            disabled={Boolean(regeneration.disabledReason)}
            onPress={regenerateCode}
          />
        )}
      </View>
      {canRegenerate && regeneration.disabledReason && (
        <MutedText variant="caption">A new code needs a connection.</MutedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ code: { flexGrow: 1 } });
