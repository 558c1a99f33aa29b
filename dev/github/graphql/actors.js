const {findAccount} = require('../model/accounts');
const {presentUser} = require('../presenters/accounts');

/** Returns the User or Organization with `login`, or null for a deleted one. */
function createActorNode(context, login) {
  const user = presentUser(context, login);
  return (
    user && {
      __typename: user.type,
      id: user.node_id,
      databaseId: user.id,
      login: user.login,
      name: findAccount(context.state, login).name,
      email: '',
      avatarUrl: user.avatar_url,
      url: user.html_url,
      isViewer: user.login === context.viewer.login,
    }
  );
}

module.exports = {createActorNode};
