import { z } from 'zod';

export interface ModelServerOptions {
  /** The server's base URL, with or without a trailing `/v1` or `/v1/chat/completions`. */
  url: string;
  model: string;
}

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

export interface CompletionRequest<Reply> {
  messages: ChatMessage[];
  replySchema: z.ZodType<Reply>;
}

const MAX_REPLY_TOKENS = 2048;
const MAX_ERROR_BODY_LENGTH = 300;

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

function getCompletionsUrl(baseUrl: string): URL {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/(\/v1(\/chat\/completions)?)?\/*$/, '/v1/chat/completions');
  return url;
}

/** Rejects on a network error, an error status, an abort, or a reply that violates `replySchema`. */
export async function requestCompletion<Reply>(
  { url, model }: ModelServerOptions,
  { messages, replySchema }: CompletionRequest<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  const response = await fetch(getCompletionsUrl(url), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    // A redirect could send the learner's text to a host that the operator did not configure.
    redirect: 'error',
    signal,
    body: JSON.stringify({
      model,
      messages,
      temperature: 0,
      max_tokens: MAX_REPLY_TOKENS,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'judgement', strict: true, schema: z.toJSONSchema(replySchema) },
      },
    }),
  });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `The model server answered HTTP ${response.status}: ${body.slice(0, MAX_ERROR_BODY_LENGTH)}`,
    );
  }

  try {
    const [choice] = completionSchema.parse(JSON.parse(body)).choices;
    return replySchema.parse(JSON.parse(choice.message.content));
  } catch (error) {
    throw new Error('The model server returned a reply that does not match the schema.', {
      cause: error,
    });
  }
}
