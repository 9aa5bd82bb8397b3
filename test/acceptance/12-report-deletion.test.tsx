import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, pressDialogButton } from '../support/appActions';
import { listFileNames } from '../support/listFileNames';
import { openReport, renderAppWithDraft } from '../support/reportActions';

/** Uses the card's screen-reader action. The swipe is tested in Chromium. */
async function requestDeletionOfReportWithTwoPhotos() {
  const { device } = await renderAppWithDraft(2);
  await openTab('Reports');
  const card = await screen.findByRole('button', { name: /^Valve check/ });
  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await screen.findByText(/^“Valve check” and its 2 photos will be deleted/);
  return device.directories;
}

it('removes the report from the list and deletes its photo files', async () => {
  const { documents } = await requestDeletionOfReportWithTwoPhotos();

  await pressDialogButton('Delete');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  expect(listFileNames(documents)).toEqual([]);
});

it('keeps the report and its files when the user cancels', async () => {
  const { documents } = await requestDeletionOfReportWithTwoPhotos();

  await pressDialogButton('Cancel');

  expect(screen.getByText('Valve check')).toBeOnTheScreen();
  expect(listFileNames(documents)).toHaveLength(2);
});

it('returns to the list after a deletion from the editor', async () => {
  await renderAppWithDraft();
  await openReport(/^Valve check/);

  await pressButton('Delete report');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});
