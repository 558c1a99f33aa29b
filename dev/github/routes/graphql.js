const {Router} = require('express');
const {requireViewer} = require('../model/permissions');

const router = Router();

router.post('/graphql', ({context, body}, response) => {
  requireViewer(context);
  // Loaded on first use, because most test files send no GraphQL.
  const {executeRequest} = require('../graphql/execution');
  response.json(executeRequest(context, body));
});

module.exports = router;
