import {ABORT_REASON_LABELS} from 'assessment/session';
import Badge from './Badge';

const describeStatus = ({status, abortReason}) => {
  switch (status) {
    case 'completed':
      return {label: 'Completed', tone: 'success'};
    case 'aborted':
      return {
        label: `Aborted: ${ABORT_REASON_LABELS[abortReason]}`,
        tone: 'warning',
      };
    default:
      // A supervisor sees this only while full storage prevents saving the end.
      return {label: 'Unfinished', tone: 'warning'};
  }
};

const SessionStatusBadge = ({session}) => (
  <Badge {...describeStatus(session)} />
);

export default SessionStatusBadge;
