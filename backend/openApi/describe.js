import { FEATURE_TIERS, groupBy, REFUSAL_STATUS } from '@plimsoll/core';
import * as z from 'zod';
import { bodySchemaOf } from '../http/handleRoute.js';
import { routes } from '../routes/index.js';

export const OPEN_API_FILE = new URL('../../docs/openapi.json', import.meta.url);

const CALLERS = {
    public: 'Anyone.',
    user: 'A signed-in user.',
    watch: 'A signed-in user, or their watch.',
    coach: 'A user with the coach role.',
};

const errorSchema = z.object({
    code: z.enum([...Object.keys(REFUSAL_STATUS), 'internal']),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
});

const jsonSchemaOf = (schema) => {
    const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io: 'input' });
    return described;
};

const jsonContent = (schema) => ({ 'application/json': { schema: jsonSchemaOf(schema) } });

const parametersIn = (place, fields) => {
    const { properties = {}, required = [] } = fields ? jsonSchemaOf(fields) : {};
    return Object.entries(properties).map(([name, schema]) => ({
        name,
        in: place,
        required: required.includes(name),
        schema,
    }));
};

const operationOf = (route) => ({
    summary: route.summary,
    description:
        CALLERS[route.access] +
        (route.feature ? ` Needs the ${FEATURE_TIERS[route.feature]} plan.` : ''),
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    parameters: [...parametersIn('path', route.params), ...parametersIn('query', route.query)],
    ...(route.body && {
        requestBody: { required: true, content: jsonContent(bodySchemaOf(route, Date.now())) },
    }),
    responses: {
        '2XX': { description: 'Success, as described in api.md.' },
        default: { $ref: '#/components/responses/Error' },
    },
});

export const describeApi = () => ({
    openapi: '3.1.0',
    info: { title: 'Plimsoll', version: '1' },
    paths: Object.fromEntries(
        [...groupBy(routes, ({ path }) => path.replace(/:(\w+)/g, '{$1}'))].map(([path, group]) => [
            path,
            Object.fromEntries(group.map((route) => [route.method, operationOf(route)])),
        ]),
    ),
    components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
        responses: {
            Error: { description: 'A refusal or a failure.', content: jsonContent(errorSchema) },
        },
    },
});
