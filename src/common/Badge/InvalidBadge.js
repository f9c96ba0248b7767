import {INVALID_REASON_LABELS} from 'assessment/session';
import Badge from './Badge';

const InvalidBadge = ({session: {invalidReason}}) =>
  invalidReason && (
    <Badge
      tone="danger"
      label={`Invalid: ${INVALID_REASON_LABELS[invalidReason].toLowerCase()}`}
    />
  );

export default InvalidBadge;
