import { CommonActions } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MessagePage } from '../../components/Message';
import { Spinner } from '../../components/Spinner';
import { TextField } from '../../components/TextField';
import { GUTTER } from '../../components/theme/tokens';
import { useSearch } from '../../store/searchState';
import { ui } from '../../utils/wording/ui';
import type { StackRoute } from '../navigation/addresses';
import type { ScreenProps } from '../navigation/routes';
import { LawFilter } from './LawFilter';
import { RecentSearches } from './RecentSearches';
import { Results } from './Results';

export function SearchScreen({
  navigation,
}: ScreenProps<'Search'>): ReactElement {
  const search = useSearch(hit => navigation.navigate('Reader', hit));
  const { query, lawId, result, remember } = search;
  const field = useRef<TextInput>(null);

  const open = useCallback(
    ({ name, params }: StackRoute) => {
      Keyboard.dismiss();
      remember();
      navigation.dispatch(CommonActions.navigate(name, params));
    },
    [navigation, remember],
  );

  const clearButton = query !== '' && (
    <IconButton
      name="close"
      tone="muted"
      size={18}
      label={ui.search.clearField}
      onPress={() => {
        search.setQuery('');
        field.current?.focus();
      }}
    />
  );

  const body = (): ReactElement => {
    if (search.hasFailed) {
      return (
        <MessagePage
          icon="alert"
          title={ui.search.failed}
          hint={ui.search.failedHint}
          action={{ title: ui.retry, onPress: search.retry }}
        />
      );
    }
    if (search.isWaiting) return <Spinner label={ui.search.loading} />;
    if (!result) return <RecentSearches onPick={search.submit} />;
    return (
      <Results
        result={result}
        shownCount={search.shownCount}
        lawId={lawId}
        order={search.order}
        onFilter={search.setLawId}
        onOrder={search.setOrder}
        onMore={search.showMore}
        onOpen={open}
      />
    );
  };

  return (
    <>
      <AppText headingLevel={1} variant="barCaption" style={styles.spokenOnly}>
        {ui.tabs.search}
      </AppText>
      <View style={styles.field}>
        <TextField
          ref={field}
          role="searchbox"
          label={ui.search.field}
          placeholder={ui.search.placeholder}
          enterKeyHint="search"
          value={query}
          onChangeText={search.setQuery}
          onSubmitEditing={() => search.submit(query, lawId)}
          before={<Icon name="search" tone="muted" size={20} />}
          after={clearButton}
        />
      </View>
      <LawFilter
        lawId={lawId}
        counts={result?.countByLaw}
        onChange={search.setLawId}
      />
      {body()}
    </>
  );
}

const styles = StyleSheet.create({
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  field: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingTop: 12 },
});
