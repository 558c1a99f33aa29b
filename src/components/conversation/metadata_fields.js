import {
  createAssigneesRequest,
  createLabelsRequest,
  createMilestonesRequest,
} from '../../api/github/issue_metadata';
import {formatShortDate} from '../../utils/dates';
import Avatar from '../avatar';
import {LabelDot} from './label_tag';

/**
 * How each editable field of an issue is listed, read and written. `getItems` returns
 * an issue's current choices, in the shape that `createRequest` lists them.
 */
export const LABELS_FIELD = {
  title: 'Labels',
  icon: 'tag',
  emptyText: 'This repository has no labels',
  createRequest: createLabelsRequest,
  getItems: issue => issue.labels,
  getOption: label => ({
    value: label.name,
    label: label.name,
    subtitle: label.description,
    leading: <LabelDot label={label} />,
  }),
  buildChanges: names => ({labels: names}),
};

export const ASSIGNEES_FIELD = {
  title: 'Assignees',
  icon: 'person',
  emptyText: 'Nobody can be assigned here',
  maxCount: 10,
  createRequest: createAssigneesRequest,
  getItems: issue => (issue.assignees ?? []).filter(Boolean),
  getOption: user => ({
    value: user.login,
    label: user.login,
    leading: <Avatar login={user.login} url={user.avatar_url} size={24} />,
  }),
  buildChanges: logins => ({assignees: logins}),
};

export const MILESTONE_FIELD = {
  title: 'Milestone',
  icon: 'milestone',
  emptyText: 'This repository has no open milestones',
  isSingle: true,
  createRequest: createMilestonesRequest,
  getItems: issue => (issue.milestone ? [issue.milestone] : []),
  getOption: milestone => ({
    value: milestone.number,
    label: milestone.title,
    icon: 'milestone',
    // GitHub stores the day as a UTC time, which must not shift with the time zone.
    subtitle:
      milestone.due_on &&
      `Due ${formatShortDate(milestone.due_on.slice(0, 10))}`,
  }),
  buildChanges: ([number = null]) => ({milestone: number}),
};

export function getFieldValues(field, issue) {
  return field.getItems(issue).map(item => field.getOption(item).value);
}
