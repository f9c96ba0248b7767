import {screen} from '@testing-library/react-native';
import {
  doublePressButton,
  openParticipantDetail,
  openParticipantList,
  pressButton,
  typeText,
} from '../helpers/app';

const openNewParticipantForm = async (...participants) => {
  const device = await openParticipantList(...participants);
  await pressButton('Add participant');
  return device;
};

test('a saved participant appears in the list', async () => {
  await openNewParticipantForm();

  typeText('Study code', ' P-001 ');
  typeText('Study or site label', 'Site A');
  await pressButton('Save');

  expect(screen.getByTestId('participant-row')).toHaveTextContent(
    'P-001Site A0/50',
  );
});

test.each([
  [' p-001 ', 'Code already in use.'],
  ['P 001', 'Use only letters (A to Z), digits and hyphens.'],
  ['P_001', 'Use only letters (A to Z), digits and hyphens.'],
  ['', 'Enter a study code.'],
  ['A'.repeat(21), 'Use at most 20 characters.'],
])('code "%s" is kept in the form with "%s"', async (code, expectedMessage) => {
  await openNewParticipantForm({code: 'P-001'});

  typeText('Study code', code);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Study code')).toHaveProp('value', code);
});

test('the form warns against names', async () => {
  await openNewParticipantForm();

  expect(screen.getByText(/Codes must not contain names/)).toBeOnTheScreen();
});

test('a double tap on Save creates one participant', async () => {
  const device = await openNewParticipantForm();
  typeText('Study code', 'P-001');

  await doublePressButton('Save');

  expect(device.countRows('participants')).toBe(1);
});

test('a failed write keeps the input for a retry', async () => {
  const device = await openNewParticipantForm();
  typeText('Study code', 'P-001');
  device.faults.failWrites();

  await pressButton('Save');
  expect(
    screen.getByText(/Could not save — check free storage/),
  ).toBeOnTheScreen();
  device.faults.clearFaults();
  await pressButton('Save');

  expect(screen.getByTestId('participant-row')).toHaveTextContent(/P-001/);
});

test('an edit appears on Participant Detail', async () => {
  await openParticipantDetail();

  await pressButton('Edit');
  typeText('Note', 'Wears glasses');
  await pressButton('Save');

  expect(screen.getByText('Wears glasses')).toBeOnTheScreen();
});

describe('leaving with unsaved input', () => {
  beforeEach(async () => {
    await openNewParticipantForm();
    typeText('Study code', 'P-0');
    await pressButton('Participants');
  });

  test('can be cancelled', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Study code')).toHaveDisplayValue('P-0');
  });

  test('can be confirmed', async () => {
    await pressButton('Discard');

    expect(
      screen.getByText('No participants yet — add one.'),
    ).toBeOnTheScreen();
  });
});

test('a code that Excel would alter is accepted after a suggestion', async () => {
  await openNewParticipantForm();

  typeText('Study code', '001');
  expect(screen.getByText(/A form such as P-001 is safer/)).toBeOnTheScreen();
  await pressButton('Save');

  expect(screen.getByText('001')).toBeOnTheScreen();
});

test.each(['A', 'A'.repeat(20)])('code "%s" is accepted', async code => {
  await openNewParticipantForm();

  typeText('Study code', code);
  await pressButton('Save');

  expect(screen.getByText(code)).toBeOnTheScreen();
});
