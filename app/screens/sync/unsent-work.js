import { ButtonRow } from '../../components/ButtonRow';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useUnsentWork } from './useUnsentWork';

function renderUnsentItem({ label, detail, badge, open, retry, discard, discardBlocker }) {
  return (
    <ListRow title={label} detail={detail} badges={[badge]}>
      <ButtonRow>
        <LabelButton
          variant="secondary"
          label="Discard"
          accessibleLabel={`Discard ${label}`}
          disabledReason={discardBlocker}
          onPress={discard}
        />
        {retry && <LabelButton variant="secondary" label="Try again" onPress={retry} />}
        {open && <LabelButton label="Open" accessibleLabel={`Open ${label}`} onPress={open} />}
      </ButtonRow>
    </ListRow>
  );
}

export function UnsentWorkScreen() {
  return (
    <Screen title="Waiting to sync" subtitle="What is only on this phone" hidesUnsentSaves>
      <RecordList
        queries={[]}
        items={useUnsentWork()}
        empty={{ icon: 'cloud-done-outline', message: 'Everything has reached the server.' }}
        renderItem={renderUnsentItem}
      />
    </Screen>
  );
}
