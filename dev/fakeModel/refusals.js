// What real servers refuse, or cannot answer, as their docs, source and users' reports have it.
// The stand-in is as strict as all of them at once, so every test that reaches it holds the client.
import { z } from 'zod';

const text = z.strictObject({ type: z.literal('text'), text: z.string().min(1) });
// Ollama fetches no address: an image has to be in the request.
const image = z.strictObject({
  type: z.literal('image_url'),
  image_url: z.strictObject({ url: z.string().startsWith('data:image/jpeg;base64,/9j/') }),
});

// No other keyword: Anthropic refuses every bound, Gemini large ones, llama.cpp a `maxLength` of
// 2,000 or more, vLLM `uniqueItems` and `multipleOf`, and OpenAI `oneOf` and `allOf`.
const schema = z
  .strictObject({
    type: z.enum(['object', 'array', 'string', 'number', 'integer', 'boolean', 'null']).optional(),
    enum: z.array(z.string()).min(1).optional(),
    anyOf: z.lazy(() => z.array(schema)).optional(),
    items: z.lazy(() => schema).optional(),
    properties: z.lazy(() => z.record(z.string(), schema)).optional(),
    required: z.array(z.string()).optional(),
    additionalProperties: z.literal(false).optional(),
  })
  .refine(({ type, anyOf, items }) => (type === 'array' ? items : (type ?? anyOf)), 'has no type')
  .refine(
    ({ type, properties, required, additionalProperties }) =>
      type !== 'object' ||
      (additionalProperties === false &&
        Object.keys(properties ?? {}).every((key) => required?.includes(key))),
    'strict mode wants a closed object with every field required',
  );

// No other field: OpenAI's reasoning models refuse `max_tokens` and `temperature`, and its others
// `reasoning_effort`.
const request = z
  .strictObject({
    model: z.string().min(1),
    max_completion_tokens: z.int().min(1).max(8192),
    messages: z.tuple([
      z.strictObject({ role: z.literal('system'), content: z.string() }),
      z.strictObject({
        role: z.literal('user'),
        content: z.union([z.string().min(1), z.array(z.union([text, image]))]),
      }),
    ]),
    response_format: z.strictObject({
      type: z.literal('json_schema'),
      json_schema: z.strictObject({
        name: z.string().regex(/^[\w-]{1,64}$/),
        strict: z.literal(true),
        schema: schema.refine(({ type }) => type === 'object', 'the root must be an object'),
      }),
    }),
  })
  .refine(
    ({ messages: [system], response_format: format }) =>
      format.json_schema.schema.required?.every((key) => system.content.includes(`"${key}":{`)),
    'llama.cpp and Ollama never show the schema to the model, so the prompt must',
  );

/** Why a real server would turn this request away, or nothing if all of them would take it. */
export function refusalOf(body) {
  const { error } = request.safeParse(body);
  return error && z.prettifyError(error);
}
