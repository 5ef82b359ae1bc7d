import { NOTE_LENGTH } from '@daily-wisdom/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Composer } from '@/components/molecules/composer';
import { FormBody } from '@/components/molecules/form-body';
import { MoodPicker } from '@/components/molecules/mood-picker';
import { Screen } from '@/components/molecules/screen';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Locked } from '../components/locked';
import { MembersOnly } from '../components/members-only';
import { useNoteEditor } from '../view-model/use-note-editor';

function Editor({ id }: { id?: string }): ReactElement {
  const { t } = useTranslation();
  const editor = useNoteEditor(id);
  const { draft, problems, change } = editor;
  return (
    <Screen title={t(id ? 'journal.editNote' : 'journal.newNote')} onBack={editor.back}>
      <FormBody>
        <MoodPicker value={draft.mood} onChange={(mood) => change({ mood })} />
        <Composer
          label={t('journal.noteLabel')}
          placeholder={t('journal.notePlaceholder')}
          value={draft.text}
          onChangeText={(text) => change({ text })}
          max={NOTE_LENGTH.max}
          problem={problems.text}
          className="min-h-40"
        >
          <Button label={t('journal.save')} onPress={editor.save} className="px-5" />
        </Composer>
        {editor.tagsOpen ? (
          <View className="gap-1.5">
            <Field
              label={t('journal.tags')}
              value={draft.tags}
              onChangeText={(tags) => change({ tags })}
              problem={problems.tags}
              autoCapitalize="none"
            />
            <Text look="fine">{t('journal.tagsHint')}</Text>
          </View>
        ) : (
          <Locked text={t('journal.tagsLocked')} onPress={editor.unlock} />
        )}
      </FormBody>
      <Sheet
        open={editor.askingToDiscard}
        onClose={editor.stay}
        title={t('journal.discardTitle')}
        body={t('journal.discardBody')}
      >
        <Button look="danger" label={t('journal.discard')} onPress={editor.discard} />
      </Sheet>
    </Screen>
  );
}

export function NoteEditorScreen({ id }: { id?: string }): ReactElement {
  return (
    <MembersOnly>
      <Editor id={id} />
    </MembersOnly>
  );
}
