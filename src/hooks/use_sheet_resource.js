import {useRef} from 'react';
import {useResource} from './use_resource';

/** Loads `request` while a sheet is open, and keeps its data while the sheet slides away. */
export function useSheetResource(request, isOpen) {
  const resource = useResource(isOpen && request);
  const shownResource = useRef(resource);
  if (isOpen) {
    shownResource.current = resource;
  }
  return shownResource.current;
}
