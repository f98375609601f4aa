import { hash } from 'node:crypto';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { ServerContext } from '../../context.ts';
import type { App } from '../../http/feature.ts';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // react-native-web adds an empty style element and fills it through the CSSOM.
  `style-src 'self' 'sha256-${hash('sha256', '', 'base64')}'`,
  "font-src 'self'",
  "img-src 'self'",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the built page. Files are looked up per request, so it may be built after startup. */
export async function servePage(app: App, { adminDirectory }: ServerContext): Promise<void> {
  await app.register(fastifyStatic, { serve: false });
  const options = { schema: { hide: true } };

  app.get<{ Params: { name: string } }>(
    '/admin/assets/:name(^[\\w-]+\\.\\w+$)',
    options,
    ({ params }, reply) =>
      // Vite puts a content hash in each asset's name.
      reply.sendFile(params.name, join(adminDirectory, 'assets'), {
        maxAge: '365d',
        immutable: true,
      }),
  );

  for (const path of ['/admin', '/admin/*']) {
    app.get(path, options, (_request, reply) =>
      reply
        .header('content-security-policy', CONTENT_SECURITY_POLICY)
        .sendFile('index.html', adminDirectory),
    );
  }
}
