import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Root } from '@/app/root';
import '@/app/shell';
import { services } from '@/app/services';
import { device$ } from '@/database/device/state';
import { newId } from '@/lib/ids';
import { beginSession, endSession } from '@/shared/account/session';
import { Failure } from '@/shared/api/failure';
import { queryClient } from '@/shared/api/query-client';
import { localBilling } from '@/shared/billing/local-billing';
import { localReminders } from '@/shared/reminders/local-reminders';

jest.mock('@/app/services', () => ({ services: {} }));

const FRESH_DEVICE = JSON.parse(JSON.stringify(device$.peek()));
const appStateListeners = new Set<(state: string) => void>();

export function accountOf(user = {}, rest = {}) {
  return {
    user: {
      id: newId(),
      email: 'reader@example.com',
      role: 'member',
      freeAnswerUsed: false,
      createdAt: '2027-01-01T00:00:00.000Z',
      language: 'en',
      guideId: 'buddha',
      reminderOn: false,
      reminderTime: '07:00',
      timezone: 'UTC',
      ...user,
    },
    entitlement: { plan: 'none', status: 'expired', expiresAt: null, store: null },
    quota: { kind: 'free', left: 1 },
    ...rest,
  };
}

/** A server that knows one account. A call that a test has not arranged finds it unreachable. */
function fakeApi(account, overrides) {
  const calls = {
    service: async () => ({
      demo: true,
      printsCodes: false,
      answerTimeLimitMs: 15_000,
      providers: [],
    }),
    sendCode: async () => ({}),
    verifyCode: async () => ({ ...structuredClone(account), token: 'token' }),
    signOut: async () => ({}),
    account: async () => structuredClone(account),
    changeSettings: async (change) =>
      structuredClone({ ...account, user: Object.assign(account.user, change) }),
    ...overrides,
  };
  const unreachable = () => Promise.reject(new Failure('offline'));
  return new Proxy({}, { get: (api, name) => (api[name] ??= jest.fn(calls[name] ?? unreachable)) });
}

/** Draws the whole app, and waits until its navigation is up. */
export async function openApp() {
  render(<Root />);
  await screen.findByTestId('shell', {}, { timeout: 50_000 });
  await act(async () => {});
}

/** Opens the app past Welcome, as a guest or signed in, on stand-ins for the world outside. */
export async function launch({ signedIn = false, account = accountOf(), api = {}, ...rest } = {}) {
  const server = fakeApi(account, api);
  const world = {
    api: server,
    billing: localBilling(server),
    reminders: localReminders('unasked'),
  };
  Object.assign(services, world, rest);
  device$.welcomed.set(true);
  if (signedIn) beginSession({ ...structuredClone(account), token: 'token' });
  await openApp();
  return { ...services, account };
}

export async function tap(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function signInByCode() {
  await type('Email address', 'reader@example.com');
  await tap('Send code');
  await type('Six-digit code', '123456');
  await tap('Continue');
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

// Listeners that modules added as they loaded, and then those to come.
AppState.addEventListener.mock.calls.forEach(([, listener]) => appStateListeners.add(listener));
AppState.addEventListener.mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});
notifyManager.setScheduler((flush) => void Promise.resolve().then(flush));
// Nothing may outlive a test: no cache timers, and no waiting between retries.
queryClient.setDefaultOptions({
  queries: { gcTime: Infinity, retry: false },
  mutations: { gcTime: Infinity, networkMode: 'always' },
});

beforeEach(() => {
  AppState.currentState = 'active';
  // Passing through an account erases what a guest left as well.
  beginSession({ ...accountOf(), token: 'token' });
  endSession();
  queryClient.clear();
  device$.set(structuredClone(FRESH_DEVICE));
});
