import {screen} from '@testing-library/react-native';
import {
  enterPin,
  navigateToSettings,
  openParticipantList,
  openSettings,
  pressButton,
  typeText,
} from '../helpers/app';

test('entries name their records, newest first', async () => {
  await openSettings({trainingCount: 1});

  await pressButton('Audit log');

  const [newestRow, oldestRow] = screen.getAllByTestId('audit-row');
  expect(newestRow).toHaveTextContent(/Session started.*P-001 · Training 1/);
  expect(oldestRow).toHaveTextContent(
    /6 Jul 2027, 10:00.*Participant added.*P-001/,
  );
});

test('a changed setting shows its old and new values', async () => {
  await openSettings();
  typeText('Response timeout (seconds)', '12.5');
  await pressButton('Save');

  await pressButton('Audit log');

  expect(
    screen.getByText('Response timeout: 10 s to 12.5 s'),
  ).toBeOnTheScreen();
});

test("a deleted participant's entries stay without the code", async () => {
  await openParticipantList({code: 'P-001'});
  await pressButton('Delete P-001');
  await enterPin();
  await navigateToSettings();

  await pressButton('Audit log');

  expect(screen.getAllByText('Deleted participant')).toHaveLength(2);
});
