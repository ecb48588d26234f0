import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { MessagePage } from '../../components/Message';
import { Spinner } from '../../components/Spinner';
import { GUTTER, SPOKEN_ONLY } from '../../components/theme/tokens';
import { useSearch } from '../../store/searchState';
import { ui } from '../../utils/wording/ui';
import { useOpen } from '../navigation/useOpen';
import { DocumentResults } from './document/DocumentResults';
import { LawFilter } from './LawFilter';
import type { Leave } from './ResultEntry';
import { Results } from './Results';
import { SearchField } from './SearchField';
import { Suggestions } from './Suggestions';
import { useKeptQuery } from './useKeptQuery';

export function SearchScreen(): ReactElement {
  const open = useOpen();
  const {
    query,
    lawId,
    answer,
    folded,
    isBlank,
    failure,
    type,
    show,
    submit,
    setLawId,
    setOrder,
    setAsOf,
    remember,
    retry,
  } = useSearch(open.reader);
  useKeptQuery([query, lawId], show);

  const leave: Leave = () => {
    Keyboard.dismiss();
    remember();
    return open;
  };

  let body = <Suggestions onRepeat={submit} onTry={show} />;
  if (failure !== undefined) {
    body = (
      <MessagePage
        icon="alert"
        title={ui.search.failed}
        hint={ui.search.failedHint}
        details={failure}
        action={{ title: ui.retry, onPress: retry }}
      />
    );
  } else if (answer?.result.document) {
    body = (
      <DocumentResults
        answer={answer}
        document={answer.result.document}
        onAsOf={setAsOf}
        onClearFilter={() => setLawId(null)}
        leave={leave}
      />
    );
  } else if (answer) {
    body = (
      <Results
        answer={answer}
        onSearch={show}
        onOrder={setOrder}
        leave={leave}
      />
    );
  } else if (!isBlank) {
    body = <Spinner label={ui.search.loading} />;
  }

  return (
    <>
      <AppText headingLevel={1} variant="barCaption" style={SPOKEN_ONLY}>
        {ui.tabs.search}
      </AppText>
      <View style={styles.field}>
        <SearchField
          query={query}
          folded={folded}
          onType={type}
          onSubmit={() => submit(query, lawId)}
        />
      </View>
      <LawFilter
        lawId={lawId}
        counts={answer?.result.countByLaw}
        onChange={setLawId}
      />
      {body}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingTop: 12 },
});
