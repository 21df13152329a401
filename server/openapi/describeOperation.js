import { STATUS_CODES } from 'node:http';

import { idSchema } from '@zafral/domain/records/schemaParts.js';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

/** `io` is 'input' for what a client sends, and 'output' for what it receives. */
export function toJsonSchema(schema, io) {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io });
  return jsonSchema;
}

/** A zod schema that stands for the entry `name` of `components.schemas`: a record type, or 'error'. */
export const referToSchema = (name) => z.unknown().meta({ $ref: `#/components/schemas/${name}` });

const describeContent = (mediaType, schema, io) => ({ [mediaType]: { schema: toJsonSchema(schema, io) } });

function describeParameters(schema, location) {
  if (!schema) return [];
  const { properties, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, jsonSchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: jsonSchema,
  }));
}

function describeResponse(content, description) {
  if (!content) return { description };
  if (Array.isArray(content))
    return { description, content: Object.fromEntries(content.map((mediaType) => [mediaType, {}])) };
  return { description, content: describeContent('application/json', content, 'output') };
}

/**
 * Builds an OpenAPI operation. `params`, `query`, `body` (JSON) and `upload` (the text parts beside `file`) are zod
 * objects. `responses` has, by status, a zod schema, null for no body, or the media types of a file.
 */
export function describeOperation({ id, tag, summary, isPublic, params, query, body, upload, responses }) {
  const content = upload
    ? describeContent('multipart/form-data', upload.extend({ file: z.file() }), 'input')
    : body && describeContent('application/json', body, 'input');
  return {
    operationId: id,
    tags: [tag],
    summary,
    ...(isPublic && { security: [] }),
    parameters: [...describeParameters(params, 'path'), ...describeParameters(query, 'query')],
    ...(content && { requestBody: { required: true, content } }),
    responses: {
      ...Object.fromEntries(
        Object.entries(responses).map(([status, value]) => [status, describeResponse(value, STATUS_CODES[status])]),
      ),
      default: describeResponse(referToSchema('error'), 'Error'),
    },
  };
}
