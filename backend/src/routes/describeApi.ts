import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'
import { refusalSchema, type Endpoint } from '@slr/contract'
import { settings } from '@/config/env'

const json = (schema: z.ZodType) => ({ 'application/json': { schema } })
const binary = z.string().meta({ format: 'binary' })

const describeEndpoint = ({ method, path, summary, access, query, body, upload, response, produces, status }: Endpoint): RouteConfig => ({
  method,
  path: path.replace(/:(\w+)/g, '{$1}'),
  summary,
  tags: [path.split('/')[1] ?? ''],
  'x-access': access,
  security: access === 'public' ? [] : [{ bearer: [] }, ...(access === 'optional' ? [{}] : [])],
  request: {
    params: z.object(Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]))),
    query,
    headers: method === 'get' || produces ? undefined : z.object({ 'Idempotency-Key': z.string().max(255).optional() }),
    body: body && {
      content: upload && body instanceof z.ZodObject ? { 'multipart/form-data': { schema: body.extend({ file: binary }) } } : json(body),
    },
  },
  responses: {
    [status ?? (response || produces ? 200 : 204)]: {
      description: summary,
      content: response ? json(response) : produces && Object.fromEntries(produces.map((type) => [type, { schema: binary }])),
    },
    default: { description: 'A refusal', content: json(refusalSchema) },
  },
})

/** The OpenAPI document for these endpoints. */
export const describeApi = (endpoints: Endpoint[]) => new OpenApiGeneratorV31([
  { type: 'component', componentType: 'securitySchemes', name: 'bearer', component: { type: 'http', scheme: 'bearer' } },
  ...endpoints.map((endpoint) => ({ type: 'route' as const, route: describeEndpoint(endpoint) })),
]).generateDocument({ openapi: '3.1.0', info: { title: 'Shared Loan Rental', version: '1' }, servers: [{ url: settings.PUBLIC_URL }] })
