import { screen } from '@testing-library/react-native';
import { launch, tap } from './harness';

test('a guest reads the word offline', async () => {
  await launch();
  expect(screen.getByTestId('passage')).toBeOnTheScreen();
  await tap('Write to your sage');
  expect(screen.getByLabelText('What weighs on you?')).toBeOnTheScreen();
});
