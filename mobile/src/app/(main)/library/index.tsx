import { MAX_SEARCH_LENGTH } from '@ambo/core/angel/callables';
import { hasCrisisSigns } from '@ambo/core/angel/crisis';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HelpButton } from '@/components/angel/HelpButton';
import { LibraryChapters } from '@/components/angel/LibraryChapters';
import { LibraryEntryList } from '@/components/angel/LibraryEntryList';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useLibrarySearch } from '@/hooks/angel/useLibrary';

export default function LibraryScreen(): ReactNode {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const query = input.trim();
  const results = useLibrarySearch(query);
  return (
    <Screen>
      <Header title={t('angel.library.title')} />
      <View className="gap-1 px-5 pt-1">
        <TextField
          label={t('angel.library.searchLabel')}
          placeholder={t('angel.library.searchPlaceholder')}
          value={input}
          maxLength={MAX_SEARCH_LENGTH}
          returnKeyType="search"
          clearButtonMode="while-editing"
          onChangeText={setInput}
        />
        {hasCrisisSigns(query) && (
          <Notice icon={HeartHandshake} message={t('angel.help.message')}>
            <HelpButton />
          </Notice>
        )}
      </View>
      {query ? <LibraryEntryList query={results} /> : <LibraryChapters />}
    </Screen>
  );
}
