import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import type { DocumentReading } from '../../utils/search/documentTypes';
import { MAX_DOCUMENT_LENGTH } from '../../utils/search/queryLimits';
import { ui } from '../../utils/wording/ui';
import { DocumentCard } from './document/DocumentCard';

/** Far past what search accepts, so that no default of the system cuts a paste in silence. */
const FIELD_LENGTH = 4 * MAX_DOCUMENT_LENGTH;

interface SearchFieldProps {
  query: string;
  /** Given, the query shows as this document's card. */
  folded?: DocumentReading;
  onType(query: string): void;
  onSubmit(): void;
}

export function SearchField({
  query,
  folded,
  onType,
  onSubmit,
}: SearchFieldProps): ReactElement {
  const field = useRef<TextInput>(null);
  const wantsFocus = useRef(false);
  useEffect(() => {
    if (wantsFocus.current) field.current?.focus();
    wantsFocus.current = false;
  });
  const goOnWith = (text: string): void => {
    wantsFocus.current = true;
    onType(text);
  };

  const clearButton = query !== '' && (
    <IconButton
      name="close"
      tone="muted"
      size={18}
      label={ui.search.clearField}
      onPress={() => goOnWith('')}
    />
  );
  return folded ? (
    <DocumentCard
      text={query}
      isFavorites={!!folded.favorites}
      onEdit={() => goOnWith(query)}
      after={clearButton}
    />
  ) : (
    <TextField
      ref={field}
      label={ui.search.field}
      placeholder={ui.search.placeholder}
      enterKeyHint="search"
      multiline
      // The key submits and breaks no line. The web knows only this older name of `submitBehavior`.
      blurOnSubmit
      maxLength={FIELD_LENGTH}
      value={query}
      onChangeText={onType}
      onSubmitEditing={onSubmit}
      before={<Icon name="search" tone="muted" size={20} />}
      after={clearButton}
    />
  );
}
