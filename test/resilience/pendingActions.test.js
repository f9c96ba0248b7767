import {fireEvent, screen} from '@testing-library/react-native';
import {
  enterPin,
  getButton,
  openParticipantList,
  openResultDetail,
  pressButton,
  typeText,
} from '../helpers/app';

test.each([
  ['Add participant', 'Study code', () => openParticipantList()],
  ['Add visit label', 'Visit label', () => openResultDetail()],
])(
  '%s cannot be cancelled while it is being saved',
  async (buttonName, fieldLabel, openScreen) => {
    const device = await openScreen();
    await pressButton(buttonName);
    typeText(fieldLabel, 'A');
    device.faults.delayCommits(1000);

    await pressButton('Save');

    expect(getButton('Cancel')).toBeDisabled();
  },
);

test("VoiceOver's escape gesture does not close the dialog of a pending deletion", async () => {
  const device = await openParticipantList({code: 'P-001'});
  await pressButton('Delete P-001');
  device.faults.delayCommits(1000);
  await enterPin();

  fireEvent(screen.getByText('Delete P-001?'), 'accessibilityEscape');

  expect(screen.getByText('Delete P-001?')).toBeOnTheScreen();
});
