import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {createRelatedUsersRequest} from '../../api/github/users';
import PickerSheet from '../../components/sheets/picker_sheet';
import ResourceFallback from '../../components/states/resource_fallback';
import {useResource} from '../../hooks/use_resource';
import PickerField from './picker_field';

/** Chooses between the account `login` (a null `organization`) and its organizations. */
function OwnerField({login, organization, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  const organizations = useResource({
    ...createRelatedUsersRequest(login, 'organizations', {isViewer: true}),
    loadsAllPages: true,
  });
  const options = [
    {value: null, label: login, icon: 'person'},
    ...organizations.items.map(item => ({
      value: item.login,
      label: item.login,
      icon: 'organization',
    })),
  ];
  return (
    <>
      <PickerField
        label="Owner"
        icon={organization ? 'organization' : 'person'}
        value={organization ?? login}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Owner"
        resource={organizations}
        options={options}
        selectedValues={[organization]}
        onSelect={value => {
          onChange(value);
          setIsOpen(false);
        }}
        footer={
          organizations.error &&
          !organizations.hasData && (
            <ResourceFallback isCompact resource={organizations} />
          )
        }
      />
    </>
  );
}

export default observer(OwnerField);
