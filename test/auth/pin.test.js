import {pbkdf2Sync} from 'node:crypto';
import {createPinCredentials} from 'auth/pin';
import {createFakeRandom} from '../fakes/fakeRandom';

test('the PIN is stored as PBKDF2-SHA-256 with 5,000 iterations', () => {
  const credentials = createPinCredentials('0042', createFakeRandom());

  expect(credentials).toEqual({
    pinHash: pbkdf2Sync(
      '0042',
      credentials.pinSalt,
      5000,
      32,
      'sha256',
    ).toString('hex'),
    pinSalt: expect.any(String),
    pinIterationCount: 5000,
  });
});

test('the salt is 16 bytes from the random service', () => {
  const expectedSalt = Buffer.from(createFakeRandom().getBytes(16)).toString(
    'hex',
  );

  expect(createPinCredentials('0042', createFakeRandom()).pinSalt).toBe(
    expectedSalt,
  );
});
