import Card from 'common/Card/Card';
import FormActions from 'common/FormActions/FormActions';
import Notice from 'common/Notice/Notice';
import Page from 'common/Page/Page';
import PageHeader from 'common/Page/PageHeader';
import TextField from 'common/TextField/TextField';
import {suggestSaferCode} from 'export/codeSafety';
import styles from './styles';
import useParticipantForm from './useParticipantForm';

const ParticipantForm = ({navigation, route}) => {
  const participant = route.params?.participant;
  const form = useParticipantForm(participant);
  const saferCode = suggestSaferCode(form.values.code);

  return (
    <Page>
      <PageHeader
        title={participant ? 'Edit participant' : 'New participant'}
        onBack={navigation.goBack}
      />
      <Card style={styles.card}>
        <TextField
          label="Study code"
          hint="Codes must not contain names. Up to 20 letters, digits and hyphens."
          autoCapitalize="characters"
          autoFocus={!participant}
          onSubmitEditing={form.submitForm}
          {...form.getFieldProps('code')}
        />
        {saferCode && (
          <Notice
            message={`Excel or R may change this code when they open an export. A form such as ${saferCode} is safer.`}
          />
        )}
        <TextField
          label="Study or site label"
          hint="Optional. Up to 60 characters."
          {...form.getFieldProps('studyLabel')}
        />
        <TextField
          label="Note"
          hint="Optional. Up to 2,000 characters. Leave out anything that identifies the participant."
          multiline
          {...form.getFieldProps('note')}
        />
        <FormActions
          isBusy={form.isBusy}
          error={form.error}
          onSubmit={form.submitForm}
          onCancel={navigation.goBack}
        />
      </Card>
    </Page>
  );
};

export default ParticipantForm;
