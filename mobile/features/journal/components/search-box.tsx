import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { classes } from '@/lib/classes';
import { usePalette } from '@/lib/palette';

interface SearchBoxProps {
  query: string;
  setQuery: (query: string) => void;
}

export function SearchBox({ query, setQuery }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const color = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={classes(
        'flex-row items-center gap-2 rounded-button border bg-card pl-3',
        focused ? 'border-link' : 'border-field',
      )}
    >
      <Icon glyph={Search} size={18} />
      <TextInput
        aria-label={t('journal.search')}
        placeholder={t('journal.search')}
        placeholderTextColor={color('soft')}
        value={query}
        onChangeText={setQuery}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 py-2 text-[1rem] text-foreground web:outline-none"
      />
      {query !== '' && (
        <IconButton glyph={X} label={t('common.cancel')} onPress={() => setQuery('')} />
      )}
    </View>
  );
}
