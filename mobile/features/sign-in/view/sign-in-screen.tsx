import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormBody } from '@/components/molecules/form-body';
import { Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useSignIn, type SignIn } from '../view-model/use-sign-in';

function EmailStep({ form }: { form: SignIn }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-1 pt-2">
        <Text look="heading">{t('signIn.heading')}</Text>
        <Text look="soft">{t('signIn.body')}</Text>
      </View>
      <Field
        label={t('signIn.email')}
        value={form.email}
        onChangeText={form.setEmail}
        onSubmitEditing={form.sendCode}
        problem={form.problem}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('signIn.send')} onPress={form.sendCode} disabled={form.busy} />
      {form.providers.length > 0 && (
        <View className="gap-3">
          <Text look="note" className="text-center">
            {t('signIn.or')}
          </Text>
          {form.providers.map((setup) => (
            <Button
              key={setup.provider}
              look="outline"
              label={t(`signIn.${setup.provider}`)}
              onPress={() => form.continueWith(setup)}
              disabled={form.busy}
            />
          ))}
          {form.providerProblem && <Text look="problem">{form.providerProblem}</Text>}
        </View>
      )}
    </>
  );
}

function CodeStep({ form }: { form: SignIn }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="gap-1 pt-2">
        <Text look="heading">{t('signIn.codeHeading')}</Text>
        <Text look="soft">
          {form.printsCodes ? t('signIn.printed') : t('signIn.sent', { email: form.sentTo })}
        </Text>
      </View>
      <Field
        label={t('signIn.code')}
        value={form.code}
        onChangeText={form.setCode}
        onSubmitEditing={form.verify}
        problem={form.problem}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="text-[1.375rem] tracking-[6px]"
      />
      <Button label={t('signIn.continue')} onPress={form.verify} disabled={form.busy} />
      <View>
        <Button look="quiet" label={t('signIn.resend')} onPress={form.sendCode} />
        <Button look="quiet" label={t('signIn.otherEmail')} onPress={form.changeEmail} />
      </View>
    </>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSignIn();
  return (
    <Screen title={t('common.signIn')} onBack={form.back}>
      <FormBody>{form.sentTo ? <CodeStep form={form} /> : <EmailStep form={form} />}</FormBody>
    </Screen>
  );
}
