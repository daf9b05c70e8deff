import buildSerializer, { type Schema } from 'fast-json-stringify';
import type { FastifySerializerCompiler } from 'fastify';

const serializersBySchema = new WeakMap<object, (body: unknown) => string>();

/** Compiles each response schema on first use, and once for all the routes that share it, which shortens start-up. */
export const compileSerializer: FastifySerializerCompiler<Schema> =
  ({ schema }) =>
  (body) => {
    const serializeBody = serializersBySchema.get(schema) ?? buildSerializer(schema);
    serializersBySchema.set(schema, serializeBody);
    return serializeBody(body);
  };
