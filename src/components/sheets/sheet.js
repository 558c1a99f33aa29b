import {useState} from 'react';

/**
 * A bottom sheet. `children` are mounted only while it is open. It covers toasts
 * and dialogs, so show its errors inline. It closes when its screen loses focus.
 *
 * @param {object} props
 * @param {Function} props.onClose Called once the sheet has gone, whoever closed it.
 * @param {boolean} [props.hasOwnList] `children` scroll through `scrollables.js` and get no padding.
 * @param {*} [props.footer] Stays in view below the scrolling content.
 */
export default function Sheet(props) {
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isOpen && !hasOpened) {
    setHasOpened(true);
  }
  if (!hasOpened) {
    return null;
  }
  // ActionSheet loads Reanimated, and sets up its listeners even while closed.
  const MountedSheet = require('./mounted_sheet').default;
  return <MountedSheet {...props} />;
}
