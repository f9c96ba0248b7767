import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import TextField from 'common/TextField/TextField';

const {announceForAccessibility} = AccessibilityInfo;

test('an error is announced when it appears', () => {
  render(<TextField label="PIN" />);

  screen.rerender(<TextField label="PIN" error="Wrong PIN." />);

  expect(announceForAccessibility).toHaveBeenLastCalledWith('Wrong PIN.');
});

test('a countdown in an error is not announced again', () => {
  render(<TextField label="PIN" error="Wait 60 s." />);

  screen.rerender(<TextField label="PIN" error="Wait 59 s." />);

  expect(announceForAccessibility).toHaveBeenLastCalledWith('Wait 60 s.');
});
