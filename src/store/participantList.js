import {selectRecords} from './records';

const PAGE_SIZE = 30;

const toGlobToken = character => {
  const lowerCase = character.toLowerCase();
  const upperCase = character.toUpperCase();
  const needsCharacterClass =
    lowerCase !== upperCase || '*?['.includes(character);
  return needsCharacterClass
    ? `[${character}${lowerCase}${upperCase}]`
    : character;
};

// LIKE ignores case for ASCII only, and labels may be in any language.
const createSearchPattern = searchText =>
  `*${Array.from(searchText.trim(), toGlobToken).join('')}*`;

/**
 * Lists one page of the participants whose code or label contains searchText,
 * in code order. nextCursor is the cursor of the next page, or null.
 */
export const listParticipants = async (
  connection,
  {searchText = '', cursor = null} = {},
) => {
  const searchPattern = createSearchPattern(searchText);
  const records = await selectRecords(
    connection,
    `SELECT id, code, study_label, withdrawn_at,
       (SELECT COUNT(DISTINCT training_index) FROM sessions
        WHERE participant_id = participants.id AND status = 'completed'
       ) AS completed_training_count,
       (SELECT COUNT(evaluation_number) FROM sessions
        WHERE participant_id = participants.id AND status = 'completed'
       ) AS evaluation_count
     FROM participants
     WHERE code > ? AND (code GLOB ? OR study_label GLOB ?)
     ORDER BY code LIMIT ${PAGE_SIZE}`,
    [cursor ?? '', searchPattern, searchPattern],
  );
  return {records, nextCursor: records[PAGE_SIZE - 1]?.code ?? null};
};
