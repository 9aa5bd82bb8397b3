import { screen } from '@testing-library/react-native';

import { signIn } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';
import { renderApp } from '../support/renderApp';

it('shows the empty state to an account with no shared maps', async () => {
  const app = await renderApp(await createTestDevice());

  await signIn(app, 'newstarter');

  expect(await screen.findByText('No web maps shared with you.')).toBeOnTheScreen();
});
