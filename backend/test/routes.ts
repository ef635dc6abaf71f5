import { randomUUID } from 'node:crypto';

export interface Route {
  name: string;
  method: string;
  template: string;
  audience: string;
  /** Requests that pass validation, as far as the document can tell. */
  query: Record<string, unknown>;
  body?: Record<string, unknown>;
  /** Every field that the query or the body may hold, with a valid value. */
  allFields: Record<string, unknown>;
  isUpload: boolean;
}

const EXAMPLES = {
  date: '2026-05-04',
  'date-time': '2026-05-04T08:00:00Z',
  decimal: '1',
  email: 'walk@example.com',
};

/** Reads the routes from an OpenAPI document, with an example request each. */
export function routesIn({ paths, components }: any): Route[] {
  function example(schema, everything: boolean) {
    if (schema.allOf) return example(schema.allOf[0], everything);
    if (schema.$ref)
      return example(
        components.schemas[schema.$ref.split('/').pop()],
        everything,
      );
    if (schema.type === 'array') return [example(schema.items, everything)];
    if (schema.type === 'boolean') return false;
    if (schema.type === 'integer') return Math.max(schema.minimum, 1);
    if (schema.format === 'uuid') return randomUUID();
    if (schema.type !== 'object')
      return (
        schema.example ?? schema.enum?.[0] ?? EXAMPLES[schema.format] ?? 'g'
      );
    return Object.fromEntries(
      Object.entries<any>(schema.properties ?? {})
        .filter(([, { format }]) => format !== 'binary')
        .filter(([name]) => everything || schema.required?.includes(name))
        .map(([name, each]) => [name, example(each, everything)]),
    );
  }

  return Object.entries<any>(paths).flatMap(([template, operations]) =>
    Object.entries<any>(operations).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      const content = operation.requestBody?.content ?? {};
      const body = Object.values<any>(content)[0]?.schema;
      const parameters = operation.parameters.filter(
        (each) => each.in === 'query',
      );
      const query = {
        type: 'object',
        required: parameters
          .filter((each) => each.required)
          .map(({ name }) => name),
        properties: Object.fromEntries(
          parameters.map(({ name, schema }) => [name, schema]),
        ),
      };
      return {
        name: `${method} ${template}`,
        method,
        template,
        audience: operation['x-audience'],
        query: example(query, false),
        body: body && example(body, false),
        allFields: example(body ?? query, true),
        isUpload: 'multipart/form-data' in content,
      };
    }),
  );
}

export const parameterCount = ({ template }: Route) =>
  template.split('{').length - 1;

export function pathOf(route: Route, values: string[], query = route.query) {
  const left = [...values];
  const path = route.template.replace(/{\w+}/g, () =>
    encodeURIComponent(left.shift() ?? randomUUID()),
  );
  return `${path}?${new URLSearchParams(query as Record<string, string>)}`;
}
