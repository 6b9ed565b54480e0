import { useState } from 'react';
import { LIMITS } from '@batchslate/functions/domain/limits';
import { findRequestBlocker, isRequestExpired } from '@batchslate/functions/domain/requests';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ButtonRow } from '../../components/ButtonRow';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { LabelButton } from '../../components/LabelButton';
import { ListRow } from '../../components/ListRow';
import { Dialog } from '../../components/Dialog';
import { useCommand } from '../../hooks/useCommand';
import { useDocumentsById, useInstitute, useInstituteClock } from '../../hooks/useLookups';
import { formatTimestampDate } from '../../utils/formatDates';
import { capitalize, formatStaffName, joinDetails } from '../../utils/formatText';
import { LinkOffer } from './LinkOffer';
import { useRequesterMatches } from './useRequesterMatches';

const TONES_BY_STATUS = { accepted: 'success', declined: 'error', expired: 'neutral' };

function PendingRequestCard({ request }) {
  const { timeZone } = useInstitute();
  const { now } = useInstituteClock();
  const batch = useDocumentsById('batches').get(request.batchId);
  const course = useDocumentsById('courses').get(batch?.courseId);
  const matches = useRequesterMatches(request);
  const acceptance = useCommand('acceptRequests');
  const declination = useCommand('declineRequests');
  const [reason, setReason] = useState(null);
  const [isDeclining, setIsDeclining] = useState(false);
  if (!course) return null;

  const { id, name } = request;
  const input = { batchId: batch.id, requestIds: [id], reason: reason ?? '' };
  const reasonField = (
    <TextField
      label="Reason (optional)"
      multiline
      countLimit={LIMITS.remarkLength}
      value={reason ?? ''}
      onChange={setReason}
    />
  );

  function acceptRequest() {
    const confirmation = matches.some(({ batchIds }) => batchIds.includes(batch.id)) && {
      title: `Add a second ${name}?`,
      message: `${batch.name} already has a student of this name. If it is the same person, an admin should link the two instead.`,
      confirmLabel: 'Add as new',
    };
    acceptance.run(input, { confirmation, successMessage: 'Request accepted' });
  }

  function declineRequest() {
    setIsDeclining(false);
    declination.run(input, { successMessage: 'Request declined' });
  }

  return (
    <ListRow
      title={name}
      detail={`${joinDetails(batch.name, request.phone)}\nAsked on ${formatTimestampDate(request.createdAt, timeZone)}`}
      leading={<Avatar id={request.studentId} name={name} />}
      trailing={
        reason === null && (
          <IconButton
            icon="chatbubble-outline"
            label={`Add a reason for ${name}`}
            onPress={() => setReason('')}
          />
        )
      }
    >
      {!isRequestExpired(request, now) && <LinkOffer request={request} matches={matches} />}
      {reason !== null && !isDeclining && reasonField}
      <ButtonRow>
        <LabelButton
          variant="secondary"
          label="Decline"
          accessibleLabel={`Decline ${name}`}
          disabledReason={declination.disabledReason}
          isBusy={declination.isRunning}
          onPress={() => setIsDeclining(true)}
        />
        <LabelButton
          label="Accept"
          accessibleLabel={`Accept ${name}`}
          disabledReason={
            acceptance.disabledReason ?? findRequestBlocker({ request, batch, course, timeZone, now })
          }
          isBusy={acceptance.isRunning}
          onPress={acceptRequest}
        />
      </ButtonRow>
      {isDeclining && (
        <Dialog
          title={`Decline ${name}?`}
          action={{ label: 'Decline', variant: 'destructive', onPress: declineRequest }}
          onClose={() => setIsDeclining(false)}
        >
          {reasonField}
        </Dialog>
      )}
    </ListRow>
  );
}

function DecidedRequestCard({ request: { name, status, reason, decidedBy, decidedAt } }) {
  const { timeZone } = useInstitute();
  const staffById = useDocumentsById('staff');
  return (
    <ListRow
      title={name}
      detail={joinDetails(
        formatTimestampDate(decidedAt, timeZone),
        decidedBy && formatStaffName(staffById, decidedBy),
        reason,
      )}
      trailing={<Badge label={capitalize(status)} tone={TONES_BY_STATUS[status]} />}
    />
  );
}

/** The key keeps a typed reason from moving to another request when the list recycles the row. */
export function renderRequest(request) {
  const Card = request.status === 'pending' ? PendingRequestCard : DecidedRequestCard;
  return <Card key={request.id} request={request} />;
}
