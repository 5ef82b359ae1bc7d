import { REPORT_REASONS } from '@daily-wisdom/core/contracts/plaza';
import { PLAZA_LENGTH } from '@daily-wisdom/core/limits';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Awaiting } from '@/components/molecules/awaiting';
import { Banner } from '@/components/molecules/banner';
import { Blank } from '@/components/molecules/blank';
import { Composer } from '@/components/molecules/composer';
import { FormBody } from '@/components/molecules/form-body';
import { Body, Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { MessageRow } from '../components/message-row';
import { useEntrance } from '../view-model/use-entrance';
import { useFeed } from '../view-model/use-feed';
import { usePost } from '../view-model/use-post';

function PostForm({ postsLeft }: { postsLeft: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const post = usePost();
  return (
    <Composer
      label={t('plaza.label')}
      placeholder={t('plaza.placeholder')}
      value={post.text}
      onChangeText={post.setText}
      max={PLAZA_LENGTH.max}
      problem={post.problem}
    >
      <Text look="fine" className="min-w-20 flex-1 text-right">
        {postsLeft === undefined ? '' : t('plaza.postsLeft', { count: postsLeft })}
      </Text>
      <Button
        label={t('plaza.post')}
        disabled={!post.canPost}
        onPress={post.post}
        className="min-h-11"
      />
    </Composer>
  );
}

function Square({ focused }: { focused: boolean }): ReactElement {
  const { t } = useTranslation();
  const plaza = useFeed(focused);
  const { feed } = plaza;
  return (
    <>
      {!plaza.online && <Banner glyph={WifiOff} text={t('plaza.offline')} />}
      <FormBody>
        <PostForm postsLeft={feed?.postsLeft} />
        {!feed && <Awaiting loading={plaza.loading} />}
        {feed?.messages.length === 0 && (
          <Blank title={t('plaza.blank')} body={t('plaza.blankBody')} />
        )}
        {feed && feed.messages.length > 0 && (
          <>
            <View role="list" className="-mx-5 border-t border-border">
              {feed.messages.map((message) => (
                <MessageRow
                  key={message.id}
                  message={message}
                  onWarmth={() => plaza.sendWarmth(message)}
                  onReport={() => plaza.chooseToReport(message)}
                />
              ))}
            </View>
            <Text look="note" className="text-center">
              {t('plaza.end')}
            </Text>
          </>
        )}
      </FormBody>
      <Sheet
        open={plaza.reporting}
        onClose={() => plaza.chooseToReport(null)}
        title={t('plaza.reportTitle')}
      >
        {REPORT_REASONS.map((reason) => (
          <Button
            key={reason}
            look="outline"
            label={t(`plaza.reasons.${reason}`)}
            onPress={() => plaza.report(reason)}
          />
        ))}
      </Sheet>
    </>
  );
}

export function PlazaScreen({ focused }: { focused: boolean }): ReactElement {
  const { t } = useTranslation();
  const { member, signIn } = useEntrance();
  return (
    <Screen title={t('tabs.Plaza')}>
      {member ? (
        <Square focused={focused} />
      ) : (
        <Body>
          <Blank
            title={t('plaza.guestTitle')}
            body={t('plaza.guestBody')}
            action={{ label: t('common.signIn'), onPress: signIn }}
          />
        </Body>
      )}
    </Screen>
  );
}
