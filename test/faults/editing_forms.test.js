import {typeInto} from '../support/screen_actions';
import {setUpTestServers} from '../support/test_servers';
import {defineFormFaultTests} from '../support/write_faults';

const servers = setUpTestServers();

describe('New repository', () => {
  defineFormFaultTests(servers, {
    route: 'NewRepository',
    fillForm: () => typeInto('Repository name', 'field-notes'),
    input: 'field-notes',
    submitLabel: 'Create repository',
    request: {method: 'POST', path: '/user/repos'},
    countResults: github =>
      github.getRepository('sample-dev/field-notes') ? 1 : 0,
  });
});
