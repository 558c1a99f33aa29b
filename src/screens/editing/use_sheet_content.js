import {useRef, useState} from 'react';

/**
 * The state of a Sheet that shows `content`. `close` resolves once the sheet has gone:
 * it is a native modal, so its screen must not be removed sooner.
 */
export function useSheetContent() {
  const [content, setContent] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const dismissal = useRef({});
  return {
    content,
    isOpen,
    open(newContent) {
      dismissal.current.promise = new Promise(resolve => {
        dismissal.current.resolve = resolve;
      });
      setContent(newContent);
      setIsOpen(true);
    },
    close() {
      setIsOpen(false);
      return dismissal.current.promise;
    },
    handleClosed() {
      setIsOpen(false);
      setContent(null);
      dismissal.current.resolve?.();
    },
  };
}
