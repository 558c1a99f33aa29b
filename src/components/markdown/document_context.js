import {createContext, useContext} from 'react';

export const DocumentContext = createContext(null);

/** The width available to a row. Only tables read it, so a change redraws nothing else. */
export const WidthContext = createContext(0);

/** Returns `{openLink, sourceUrl, proxyResource, isFoldOpen, setFoldsOpen}`. */
export function useDocument() {
  return useContext(DocumentContext);
}

/** Returns the rows that no closed `details` hides. */
export function getVisibleRows(rows, isFoldOpen) {
  return rows.filter(row => row.folds.every(isFoldOpen));
}
