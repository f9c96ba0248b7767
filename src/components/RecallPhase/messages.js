import {getLastResponse} from 'assessment/sessionState';

const describeResponse = ({correct, chosen}) => {
  if (correct) {
    return 'That’s correct.';
  }
  return chosen === 'timeout' ? 'Time ran out.' : 'Not that way.';
};

/** Returns the line above the turn buttons, or null. */
export const getRecallMessage = state => {
  switch (state.phase) {
    case 'prompt':
      return state.attempt === 1
        ? 'Which way did you go here?'
        : 'Please choose again.';
    case 'feedback':
      return state.session.kind === 'training'
        ? describeResponse(getLastResponse(state))
        : null;
    case 'correction':
      return 'This was the way.';
    default:
      return null;
  }
};
