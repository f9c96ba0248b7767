import {TRAININGS} from 'assessment/training';
import Badge from 'common/Badge/Badge';
import {StrongText} from 'common/Text/Text';
import {MISSING_VALUE} from 'utils/format';

export const PARTICIPANT_COLUMNS = [
  {
    title: 'Code',
    minWidth: 115,
    flexGrow: 300,
    renderCell: participant => (
      <>
        <StrongText>{participant.code}</StrongText>
        {participant.withdrawnAt && <Badge label="Withdrawn" tone="warning" />}
      </>
    ),
  },
  {
    title: 'Study or site',
    minWidth: 115,
    flexGrow: 300,
    renderCell: participant => participant.studyLabel ?? MISSING_VALUE,
  },
  {
    title: 'Training',
    minWidth: 75,
    renderCell: participant =>
      `${participant.completedTrainingCount}/${TRAININGS.length}`,
  },
  {
    title: 'Evaluations',
    minWidth: 100,
    renderCell: participant => participant.evaluationCount,
  },
];
