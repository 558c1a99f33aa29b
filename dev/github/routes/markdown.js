const {Router} = require('express');
const {requireFields} = require('../errors');
const {renderMarkdown} = require('../markdown');

const router = Router();

router.post('/markdown', ({context, body}, response) => {
  requireFields(body, ['text']);
  response
    .type('html')
    .send(renderMarkdown(context, body.text, {breaks: body.mode === 'gfm'}));
});

module.exports = router;
