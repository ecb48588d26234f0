// Hardware keys matter on the web only; see rowKeys.web.ts.

/** Props for a control that ↑ and ↓ stop at. One that opens an article says whether that is open. */
export const rowProps: (article?: { isOpen: boolean }) => object = () => ({});

export interface RowKeys {
  isOn: boolean;
  /** The text beside the list is a list too, and has the keys until focus enters this one. */
  needsFocus: boolean;
  /** An article's row opens when it is reached. */
  opens: boolean;
}

/** ↑ and ↓ move through the rows of the list that is shown. */
export const useRowKeys: (keys: RowKeys) => void = () => {};
