import { useRef } from 'react';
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
import { MAX_DOCUMENT_LENGTH } from '../../utils/queryLimits';
import { ui } from '../../utils/wording/ui';
import { useOpen } from '../navigation/useOpen';
import { LawFilter } from './LawFilter';
import type { Leave } from './ResultEntry';
import { Results } from './Results';
import { Suggestions } from './Suggestions';
import { useKeptQuery } from './useKeptQuery';

/** Far past what search accepts, so that no default of the system cuts a paste in silence. */
const FIELD_LENGTH = 4 * MAX_DOCUMENT_LENGTH;

export function SearchScreen(): ReactElement {
  const open = useOpen();
  const {
    query,
    lawId,
    answer,
    isBlank,
    failure,
    type,
    show,
    submit,
    setLawId,
    setOrder,
    remember,
    retry,
  } = useSearch(open.reader);
  useKeptQuery([query, lawId], show);
  const field = useRef<TextInput>(null);

  const leave: Leave = () => {
    Keyboard.dismiss();
    remember();
    return open;
  };

  const clearButton = query !== '' && (
    <IconButton
      name="close"
      tone="muted"
      size={18}
      label={ui.search.clearField}
      onPress={() => {
        type('');
        field.current?.focus();
      }}
    />
  );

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
  } else if (answer) {
    body = (
      <Results {...answer} onSearch={show} onOrder={setOrder} leave={leave} />
    );
  } else if (!isBlank) {
    body = <Spinner label={ui.search.loading} />;
  }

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
          maxLength={FIELD_LENGTH}
          value={query}
          onChangeText={type}
          onSubmitEditing={() => submit(query, lawId)}
          before={<Icon name="search" tone="muted" size={20} />}
          after={clearButton}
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
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  field: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingTop: 12 },
});
