import {useState} from 'react';
import Button from 'common/Button/Button';
import IconButton from 'common/Button/IconButton';
import PagedTable from 'common/DataTable/PagedTable';
import PhoneNotice from 'common/Notice/PhoneNotice';
import PageHeader from 'common/Page/PageHeader';
import StatusMessage from 'common/StatusMessage/StatusMessage';
import TextField from 'common/TextField/TextField';
import {showToast} from 'common/Toast/ToastHost';
import useDeletion from 'hooks/useDeletion';
import usePagedQuery from 'hooks/usePagedQuery';
import usePinDialog from 'hooks/usePinDialog';
import useServices from 'hooks/useServices';
import {
  SCREEN_PARTICIPANT_DETAIL,
  SCREEN_PARTICIPANT_FORM,
} from 'navigation/screenNames';
import Colors from 'theme/Colors';
import {PARTICIPANT_COLUMNS} from './columns';

const DeleteButton = ({participant}) => {
  const requestPin = usePinDialog();
  const {deleteParticipant} = useDeletion();

  const confirmDeletion = () =>
    requestPin({
      title: `Delete ${participant.code}?`,
      message:
        'This removes the participant with all their sessions and responses. It cannot be undone.',
      isDestructive: true,
      onVerified: async () => {
        await deleteParticipant(participant.id);
        showToast('Participant deleted');
      },
    });

  return (
    <IconButton
      label={`Delete ${participant.code}`}
      icon="trash"
      color={Colors.textSecondary}
      onPress={confirmDeletion}
    />
  );
};

const renderDeleteButton = participant => (
  <DeleteButton participant={participant} />
);

const ParticipantList = ({navigation}) => {
  const {repository} = useServices();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['participants', searchText], cursor =>
    repository.listParticipants({searchText, cursor}),
  );

  // Clearing the search keeps the new participant from being filtered out.
  const openForm = () => {
    setSearchText('');
    navigation.navigate(SCREEN_PARTICIPANT_FORM);
  };

  return (
    <PagedTable
      query={query}
      columns={PARTICIPANT_COLUMNS}
      rowTestID="participant-row"
      renderRowAction={renderDeleteButton}
      onRowPress={({id}) =>
        navigation.navigate(SCREEN_PARTICIPANT_DETAIL, {participantId: id})
      }
      header={
        <>
          <PageHeader title="Participants">
            <Button label="Add participant" icon="plus" onPress={openForm} />
          </PageHeader>
          <TextField
            label="Search"
            placeholder="Code, study or site"
            autoCapitalize="none"
            enterKeyHint="search"
            maxLength={200}
            value={searchText}
            onChangeText={setSearchText}
          />
          <PhoneNotice />
        </>
      }
      emptyState={
        searchText.trim() === '' ? (
          <StatusMessage
            icon="users"
            message="No participants yet — add one."
          />
        ) : (
          <StatusMessage
            icon="search"
            message="No participant matches this search. Try fewer characters."
          />
        )
      }
    />
  );
};

export default ParticipantList;
