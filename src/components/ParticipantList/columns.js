import {TRAININGS} from 'assessment/training';
import Badge from 'common/Badge/Badge';
import {StrongText} from 'common/Text/Text';
import {MISSING_VALUE} from 'utils/format';

export const PARTICIPANT_COLUMNS = [
  {
    title: 'Code',
    minWidth: 130,
    renderCell: participant => (
      <>
        <StrongText>{participant.code}</StrongText>
        {participant.withdrawnAt && <Badge label="Withdrawn" tone="warning" />}
      </>
    ),
  },
  {
    title: 'Study or site',
    minWidth: 160,
    renderCell: participant => participant.studyLabel ?? MISSING_VALUE,
  },
  {
    title: 'Training',
    minWidth: 90,
    renderCell: participant =>
      `${participant.completedTrainingCount}/${TRAININGS.length}`,
  },
  {
    title: 'Evaluations',
    minWidth: 115,
    renderCell: participant => participant.evaluationCount,
  },
];
