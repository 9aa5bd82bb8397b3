/** The logins of the fake portal. They exist nowhere else. */
export const TEST_ACCOUNTS = {
  crew: {
    username: 'crew',
    fullName: 'Jordan Reyes',
    description: 'Several maps, one layer without access',
  },
  inspector: { username: 'inspector', fullName: 'Priya Nair', description: 'Different maps' },
  newstarter: { username: 'newstarter', fullName: 'Sam Okafor', description: 'No maps' },
} as const;

export type TestUsername = keyof typeof TEST_ACCOUNTS;

/** The password of every test account. */
export const TEST_PASSWORD = 'undersight';
