import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {pressButton} from '../../../test/interactions';
import {ErrorBoundary} from './ErrorBoundary';

test('mounts its children again on Restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isFaulty = true;
  function Content() {
    if (isFaulty) {
      throw new Error('injected render error');
    }
    return <Text>Tickets</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isFaulty = false;
  await pressButton('Restart');

  expect(screen.getByText('Tickets')).toBeOnTheScreen();
});
