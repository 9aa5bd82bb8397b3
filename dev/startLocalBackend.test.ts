import axios from 'axios';

import { signInReplySchema } from '@/contract/auth';
import { webMapSchema } from '@/contract/maps';

import { startLocalBackend, type LocalBackend } from './startLocalBackend';

let backend: LocalBackend;
beforeAll(async () => {
  backend = await startLocalBackend();
});
afterAll(() => backend.close());

it('signs in at the fake portal and reads a map from its federated server', async () => {
  const { backendUrl, portal } = backend;
  const signIn = await axios.post(
    `${backendUrl}/auth/token`,
    portal.issueAuthorizationCode('crew'),
  );
  const headers = { Authorization: `Bearer ${signInReplySchema.parse(signIn.data).accessToken}` };

  const { data } = await axios.get(
    `${backendUrl}/maps/${portal.getMapId('Main Street as-builts')}`,
    { headers },
  );

  expect(webMapSchema.parse(data).layers).toContainEqual(
    expect.objectContaining({ name: 'Water mains', status: 'available' }),
  );
});
