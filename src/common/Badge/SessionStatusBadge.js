import Badge from './Badge';

const BADGES_BY_OUTCOME = {
  completed: {label: 'Completed', tone: 'success'},
  interrupted: {label: 'Aborted: interrupted', tone: 'warning'},
  supervisor_exit: {label: 'Aborted: by supervisor', tone: 'warning'},
};

// A supervisor sees this only while full storage prevents saving the abort.
const UNFINISHED_BADGE = {label: 'Unfinished', tone: 'warning'};

const SessionStatusBadge = ({session}) => (
  <Badge
    {...(BADGES_BY_OUTCOME[session.abortReason ?? session.status] ??
      UNFINISHED_BADGE)}
  />
);

export default SessionStatusBadge;
