// Each panel's kind is a key of PICTURES_BY_KIND in Illustration. Its other
// fields, except caption, are that picture's props. turn is the turn that the
// pictures show.
const WATCH_PANEL = {kind: 'study', caption: 'Watch the walk'};
const CHOOSE_PANEL = {kind: 'recall', caption: 'Tap the way you went'};

const TRAINING_CONTENT = [
  {
    title: 'Remember the way',
    note: 'Not sure? Tap “Reminder” to see the arrow. It works once.',
    turn: 'left',
    panels: [WATCH_PANEL, {...CHOOSE_PANEL, reminder: 'available'}],
  },
  {
    title: 'A longer walk',
    note: 'Now there are 6 junctions. You can still tap “Reminder” once.',
    panels: [
      {
        kind: 'route',
        caption: '2 more junctions',
        junctionCount: 6,
        previousJunctionCount: 4,
      },
      {kind: 'recall', caption: '“Reminder” works once', reminder: 'pressed'},
    ],
  },
  {
    title: 'The full walk',
    note: 'Now there are 10 junctions, and no “Reminder” button.',
    turn: 'right',
    panels: [
      {
        kind: 'route',
        caption: '4 more junctions',
        junctionCount: 10,
        previousJunctionCount: 6,
      },
      {kind: 'recall', caption: 'No reminder this time', reminder: 'removed'},
    ],
  },
  {
    title: 'A new walk',
    note: 'The task is the same, with new pictures and new turns.',
    turn: 'right',
    panels: [
      {kind: 'study', caption: 'Watch a new walk', exampleId: 'duck_pond'},
      {...CHOOSE_PANEL, exampleId: 'duck_pond'},
    ],
  },
  {
    title: 'The last practice',
    note: 'The test comes next. It has no tick or cross, only “Please choose again.”',
    turn: 'left',
    panels: [
      {kind: 'recall', caption: 'Now: a tick or a cross', feedback: 'marks'},
      {
        kind: 'recall',
        caption: 'In the test: no tick or cross',
        feedback: 'retry',
      },
    ],
  },
];

const EVALUATION_CONTENT = {
  title: 'The test',
  note: 'There is no tick or cross. You may be asked to choose again.',
  turn: 'straight',
  panels: [WATCH_PANEL, CHOOSE_PANEL],
};

/**
 * Returns the text and panels for session. paragraphs restates the task, and
 * note says what is new.
 */
export const getContent = ({kind, trainingIndex, junctionCount}) => ({
  ...(kind === 'training'
    ? TRAINING_CONTENT[trainingIndex - 1]
    : EVALUATION_CONTENT),
  paragraphs: [
    `Watch a walk through ${junctionCount}\u00A0junctions. Remember the way at each picture.`,
    'Then see each picture again and tap the way you went.',
  ],
});
