const fs = require('node:fs');
const path = require('node:path');
const {
  buildClientSchema,
  defaultFieldResolver,
  graphqlSync,
} = require('graphql');
const {createRoot} = require('./root');

// The package's entry point is an ES module, which Jest cannot load from CommonJS.
const SCHEMA_PATH = path.join(
  __dirname,
  '../../../node_modules/@octokit/graphql-schema/schema.json',
);
const ERROR_TYPES = {403: 'FORBIDDEN', 404: 'NOT_FOUND'};

const schema = buildClientSchema(
  JSON.parse(fs.readFileSync(SCHEMA_PATH, 'utf8')),
  {assumeValid: true},
);

function resolveField(source, args, context, info) {
  if (!(info.fieldName in source)) {
    throw new Error(
      `The fake GitHub does not implement ${info.parentType.name}.${info.fieldName}`,
    );
  }
  return defaultFieldResolver(source, args, context, info) ?? null;
}

function getErrorType({status, headers, fields}) {
  return headers['X-Accepted-OAuth-Scopes']
    ? 'INSUFFICIENT_SCOPES'
    : (fields.type ?? ERROR_TYPES[status] ?? 'UNPROCESSABLE');
}

function formatError(error) {
  return {
    type: error.originalError?.status && getErrorType(error.originalError),
    ...error.toJSON(),
  };
}

/** Validates and executes a request against GitHub's schema. */
function executeRequest(context, {query = '', variables, operationName}) {
  const {data, errors} = graphqlSync({
    schema,
    source: query,
    rootValue: createRoot(context),
    variableValues: variables,
    operationName,
    fieldResolver: resolveField,
  });
  return {data, errors: errors?.map(formatError)};
}

module.exports = {executeRequest};
