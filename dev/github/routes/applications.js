const {Router} = require('express');
const {requireFields, requireFound} = require('../errors');

const router = Router();

router.delete(
  ['/applications/:clientId/token', '/applications/:clientId/grant'],
  (request, response) => {
    const {context, params, body} = request;
    const credentials = Buffer.from(
      `${context.clientId}:${context.clientSecret}`,
    ).toString('base64');
    requireFound(
      params.clientId === context.clientId &&
        request.get('Authorization') === `Basic ${credentials}`,
    );
    requireFields(body, ['access_token']);
    const {tokens} = context.state;
    const token = tokens.get(body.access_token);
    requireFound(token?.kind === 'oauth');
    const revokesGrant = request.path.endsWith('/grant');
    tokens.forEach(other => {
      if (
        other === token ||
        (revokesGrant && other.kind === 'oauth' && other.login === token.login)
      ) {
        tokens.delete(other.value);
      }
    });
    response.status(204).end();
  },
);

module.exports = router;
