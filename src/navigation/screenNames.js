export const SCREEN_DISCLAIMER = 'Disclaimer';
export const SCREEN_LOCK = 'Lock';
export const SCREEN_SESSION = 'Session';
export const SCREEN_PARTICIPANT_LIST = 'ParticipantList';
export const SCREEN_PARTICIPANT_FORM = 'ParticipantForm';
export const SCREEN_PARTICIPANT_DETAIL = 'ParticipantDetail';
export const SCREEN_RESULT_DETAIL = 'ResultDetail';
export const SCREEN_SETTINGS = 'Settings';
