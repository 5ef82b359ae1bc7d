import { codeSchema, emailSchema, type Session } from '@daily-wisdom/core/contracts/auth';
import type { ProviderSetup } from '@daily-wisdom/core/contracts/service';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { useServices } from '@/context/services';
import { beginSession, firstSettings } from '@/shared/account/session';
import { Failure, type FailureCode } from '@/shared/api/failure';
import { serviceQuery } from '@/shared/api/service';
import { failureText } from '@/shared/i18n/failure-text';
import { useLanguage } from '@/shared/i18n/i18n';
import { goBack } from '@/shared/navigation/navigator';
import { resumeAfterSignIn } from '@/shared/navigation/with-account';
import { notify } from '@/shared/notice';

export interface SignIn {
  email: string;
  code: string;
  /** The address that a code has gone to; null on the first step. */
  sentTo: string | null;
  printsCodes: boolean;
  providers: ProviderSetup[];
  busy: boolean;
  problem: string | null;
  providerProblem: string | null;
  setEmail(email: string): void;
  setCode(code: string): void;
  sendCode(): void;
  verify(): void;
  changeEmail(): void;
  continueWith(setup: ProviderSetup): void;
  back(): void;
}

function cleaned(schema: ZodType<string>, typed: string, otherwise: FailureCode): string {
  const { data } = schema.safeParse(typed);
  if (data === undefined) throw new Failure(otherwise);
  return data;
}

function enter(session: Session): void {
  beginSession(session);
  resumeAfterSignIn();
}

export function useSignIn(): SignIn {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api, promptProvider } = useServices();
  const service = useQuery(serviceQuery(api)).data;
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);

  const byEmail = useMutation({
    mutationFn: async (step: 'send' | 'verify') => {
      const address = cleaned(emailSchema, email, 'invalid_email');
      if (step === 'verify') {
        const digits = cleaned(codeSchema, code, 'invalid_code');
        return enter(await api.verifyCode({ ...firstSettings(), email: address, code: digits }));
      }
      await api.sendCode(address, language);
      if (sentTo) notify(t('signIn.resent'));
      setCode('');
      setSentTo(address);
    },
  });

  const byProvider = useMutation({
    mutationFn: async (setup: ProviderSetup) => {
      const proof = await promptProvider(setup);
      if (proof) enter(await api.verifyProvider(setup.provider, { ...firstSettings(), ...proof }));
    },
  });

  const busy = byEmail.isPending || byProvider.isPending;
  const thenClearProblem =
    <Value>(set: (value: Value) => void) =>
    (value: Value): void => {
      set(value);
      if (byEmail.isError) byEmail.reset();
    };

  return {
    email,
    code,
    sentTo,
    printsCodes: service?.printsCodes ?? false,
    providers: service?.providers ?? [],
    busy,
    problem: byEmail.error && failureText(byEmail.error),
    providerProblem: byProvider.error && failureText(byProvider.error),
    setEmail: thenClearProblem(setEmail),
    setCode: thenClearProblem(setCode),
    sendCode: () => busy || byEmail.mutate('send'),
    verify: () => busy || byEmail.mutate('verify'),
    changeEmail: () => thenClearProblem(setSentTo)(null),
    continueWith: byProvider.mutate,
    back: goBack,
  };
}
