import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderSignedInApp } from '../support/appActions';
import { createTestDevice } from '../support/createTestDevice';

it('lists only the maps that match the search text', async () => {
  const { user } = await renderSignedInApp();
  await screen.findByText('Downtown utilities');

  await user.paste(screen.getByLabelText('Search maps'), ' STORM ');

  await waitFor(() => expect(screen.queryByText('Downtown utilities')).not.toBeOnTheScreen());
  expect(screen.getByText('Storm drainage')).toBeOnTheScreen();
});

it('lists a newly shared map after pull-to-refresh', async () => {
  const { device } = await renderSignedInApp();
  await screen.findByText('Downtown utilities');
  device.portal.publishWebMap({ title: 'Harbour front', layers: [] });

  act(() => screen.getByTestId('map-list').props.onRefresh());

  expect(await screen.findByText('Harbour front')).toBeOnTheScreen();
});

it('lists the maps after Retry when the first request failed', async () => {
  const device = await createTestDevice();
  device.proxy.setFaultSelector((url) => (url.startsWith('/maps') ? 'upstreamFailed' : null));
  await renderSignedInApp(device);
  await screen.findByText('Cannot load your maps');
  device.proxy.setFaultSelector(null);

  await pressButton('Retry');

  expect(await screen.findByText('Downtown utilities')).toBeOnTheScreen();
});
