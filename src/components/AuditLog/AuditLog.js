import {AUDIT_ACTION_LABELS} from 'assessment/audit';
import Badge from 'common/Badge/Badge';
import PagedTable from 'common/DataTable/PagedTable';
import PageHeader from 'common/Page/PageHeader';
import StatusMessage from 'common/StatusMessage/StatusMessage';
import {BodyText} from 'common/Text/Text';
import usePagedQuery from 'hooks/usePagedQuery';
import useServices from 'hooks/useServices';
import {formatDateTime} from 'utils/format';
import {describeChange, describeSubject} from './auditText';

const renderTime = entry => (
  <>
    <BodyText>{formatDateTime(entry.occurredAt)}</BodyText>
    {entry.isRestored && <Badge label="From a backup" tone="info" />}
  </>
);

const COLUMNS = [
  {title: 'No.', minWidth: 58, renderCell: entry => entry.sequenceNumber},
  {title: 'When', minWidth: 118, renderCell: renderTime},
  {
    title: 'What',
    minWidth: 130,
    renderCell: entry => AUDIT_ACTION_LABELS[entry.action],
  },
  {title: 'Record', minWidth: 120, renderCell: describeSubject},
  {title: 'Detail', minWidth: 130, renderCell: describeChange},
];

const AuditLog = ({navigation}) => {
  const {repository} = useServices();
  const query = usePagedQuery(['auditEntries'], cursor =>
    repository.listAuditEntries({cursor}),
  );

  return (
    <PagedTable
      query={query}
      columns={COLUMNS}
      rowTestID="audit-row"
      header={
        <PageHeader
          title="Audit log"
          subtitle="Newest first. Entries cannot be changed."
          onBack={navigation.goBack}
        />
      }
      emptyState={
        <StatusMessage
          icon="history"
          message="Nothing yet. Changes to records and settings will be listed here."
        />
      }
    />
  );
};

export default AuditLog;
