import { act, screen } from '@testing-library/react-native';
import { addNote } from '@/database/journal/state';
import { personal$ } from '@/database/personal/state';
import {
  beginSession,
  changeSettings,
  sessionToken,
  suspendSession,
} from '@/shared/account/session';
import { Failure } from '@/shared/api/failure';
import { accountOf, launch, setAppState, tap, type } from './harness';
import { disk } from './set-up/disk';

const onDisk = () => JSON.stringify([...disk.stores.values()].map(({ values }) => [...values]));
const google = { provider: 'google', clientId: 'id' };

test('an address and a code are taken as people type them', async () => {
  const { api } = await launch();
  await tap('Save');
  await type('Email address', 'not an address');
  await tap('Send code');
  expect(await screen.findByRole('alert')).toHaveTextContent(/does not look like an email/);

  await type('Email address', ' Reader@Example.com ');
  await tap('Send code');
  await type('Six-digit code', '１２３ ๔๕๖');
  await tap('Continue');
  expect(api.verifyCode).toHaveBeenCalledWith(
    expect.objectContaining({ email: 'reader@example.com', code: '123456', guideId: 'buddha' }),
  );
});

test('a provider shows only when set up; a refusal stays on Sign-in and keeps the way back', async () => {
  const account = accountOf();
  const { api } = await launch({
    account,
    api: { service: async () => ({ providers: [google] }) },
    promptProvider: async () => ({ idToken: 'token', nonce: 'nonce' }),
  });
  api.verifyProvider.mockRejectedValueOnce(new Failure('timeout'));
  api.verifyProvider.mockResolvedValueOnce({ ...account, token: 'token' });
  await tap('Save');
  await tap('Continue with Google');
  expect(await screen.findByRole('alert')).toHaveTextContent(/took too long/);
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();

  await tap('Continue with Google');
  expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});

test('sign-out warns of unsent notes, and leaves nothing of the person on the phone', async () => {
  await launch({ signedIn: true });
  await act(async () => {
    addNote({ text: 'a private note' });
    personal$.draft.text.set('a private draft');
  });
  expect(onDisk()).toContain('a private note');
  expect([...disk.stores.values()].every(({ encryptionKey }) => encryptionKey.length === 32)).toBe(
    true,
  );

  await tap('Profile', 'tab');
  await tap('Sign out');
  expect(screen.getByText(/1 journal change has not synced/)).toBeOnTheScreen();
  await tap('Sign out');

  expect(onDisk()).not.toMatch(/a private|reader@example/);
  expect(sessionToken()).toBeNull();
});

test('after a session expires, its draft waits for that account and no other', () => {
  const first = { ...accountOf(), token: 'first' };
  beginSession(structuredClone(first));
  personal$.draft.text.set('only mine');
  suspendSession();
  expect(personal$.draft.text.peek()).toBe('');
  beginSession({ ...accountOf(), token: 'second' });
  expect(personal$.draft.text.peek()).toBe('');
  suspendSession();
  beginSession(first);
  expect(personal$.draft.text.peek()).toBe('only mine');
});

test('deletion asks first, names the store, and signs out only once the server has erased', async () => {
  const { api } = await launch({ signedIn: true });
  await tap('Profile', 'tab');
  await tap('Delete account');
  expect(screen.getByText(/cancel that in the App Store or Google Play/)).toBeOnTheScreen();
  await tap('Delete everything');
  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();

  api.deleteAccount.mockResolvedValue({});
  await tap('Delete everything');
  expect(await screen.findByText('You are reading as a guest')).toBeOnTheScreen();
});

test('a guide chosen offline is kept, and reaches the account later', async () => {
  const { api, account } = await launch({ signedIn: true });
  api.changeSettings.mockRejectedValueOnce(new Failure('offline'));
  await act(async () => changeSettings({ guideId: 'krishna' }));
  expect(await screen.findByText('Krishna')).toBeOnTheScreen();
  expect(account.user.guideId).toBe('buddha');

  await setAppState('background');
  await setAppState('active');
  expect(account.user.guideId).toBe('krishna');
});
