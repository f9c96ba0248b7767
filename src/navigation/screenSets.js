import AuditLog from 'components/AuditLog/AuditLog';
import Disclaimer from 'components/Disclaimer/Disclaimer';
import Lock from 'components/Lock/Lock';
import ParticipantDetail from 'components/ParticipantDetail/ParticipantDetail';
import ParticipantForm from 'components/ParticipantForm/ParticipantForm';
import ParticipantList from 'components/ParticipantList/ParticipantList';
import ResultDetail from 'components/ResultDetail/ResultDetail';
import Session from 'components/Session/Session';
import Settings from 'components/Settings/Settings';
import {
  SCREEN_AUDIT_LOG,
  SCREEN_DISCLAIMER,
  SCREEN_LOCK,
  SCREEN_PARTICIPANT_DETAIL,
  SCREEN_PARTICIPANT_FORM,
  SCREEN_PARTICIPANT_LIST,
  SCREEN_RESULT_DETAIL,
  SCREEN_SESSION,
  SCREEN_SETTINGS,
} from './screenNames';

/** Only the screens of the current access mode are registered in the navigator. */
export const SCREENS_BY_ACCESS_MODE = {
  setup: {[SCREEN_DISCLAIMER]: Disclaimer},
  locked: {[SCREEN_LOCK]: Lock},
  participant: {[SCREEN_SESSION]: Session},
  supervisor: {
    [SCREEN_PARTICIPANT_LIST]: ParticipantList,
    [SCREEN_PARTICIPANT_FORM]: ParticipantForm,
    [SCREEN_PARTICIPANT_DETAIL]: ParticipantDetail,
    [SCREEN_RESULT_DETAIL]: ResultDetail,
    [SCREEN_SETTINGS]: Settings,
    [SCREEN_AUDIT_LOG]: AuditLog,
  },
};
