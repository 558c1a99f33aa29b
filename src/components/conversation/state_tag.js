import {SOLID_COLORS} from '../../theme/tokens';
import {getIssueState} from '../../utils/issue_states';
import Tag from '../tag';

/** The state of a REST issue or pull request. */
export default function StateTag({issue}) {
  const {label, icon, solidColor} = getIssueState(issue);
  return (
    <Tag label={label} icon={icon} solidColor={SOLID_COLORS[solidColor]} />
  );
}
