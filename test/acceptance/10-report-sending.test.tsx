import { screen } from '@testing-library/react-native';

import { openAr, openMap, openTab, pressButton, renderSignedInApp } from '../support/appActions';
import {
  addNearbyAsset,
  fillRequiredFields,
  sendReport,
  takePhoto,
} from '../support/reportActions';

async function sendReportWithTwoPhotosAndAFeature() {
  const app = await renderSignedInApp();
  await openMap();
  await openAr();
  await addNearbyAsset('WM-20801');
  await pressButton('View');
  await takePhoto();
  await takePhoto();
  await fillRequiredFields();
  return { app, message: await sendReport(app) };
}

it('opens the composer with two attachments and the attributes in the body', async () => {
  const { message } = await sendReportWithTwoPhotosAndAFeature();

  expect(message.attachments).toHaveLength(2);
  expect(message.body).toMatch(
    /Asset 1: .*WM-20801\n +Layer: Water mains\n( +.*\n)+ +Material: Ductile iron/,
  );
});

it('lists the report as sent afterwards', async () => {
  const { app } = await sendReportWithTwoPhotosAndAFeature();

  await app.restart();
  await openTab('Reports');

  expect(await screen.findByRole('button', { name: /^Valve check, Sent, / })).toBeOnTheScreen();
});
