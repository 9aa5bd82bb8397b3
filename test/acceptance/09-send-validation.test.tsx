import { screen } from '@testing-library/react-native';

import { enterText, renderSignedInApp } from '../support/appActions';
import { startReport } from '../support/reportActions';

async function renderTitledDraft() {
  const app = await renderSignedInApp();
  await startReport();
  await enterText('Title', 'Valve check');
  return app;
}

it('disables Send and says why while the draft has only a title', async () => {
  await renderTitledDraft();

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Add a recipient to send.')).toBeOnTheScreen();
});

it('enables Send as soon as a valid address is typed', async () => {
  const { user } = await renderTitledDraft();

  await user.type(screen.getByLabelText('Recipients'), 'gis@example.org', { skipBlur: true });

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

it('names the invalid entry of a pasted list and keeps Send disabled', async () => {
  await renderTitledDraft();

  await enterText('Recipients', 'Ann Lee <ann@example.org>; dispatch@example');

  expect(screen.getByText('“dispatch@example” is not an email address.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
