import type { Feature } from '../../http/feature.ts';

export const systemFeature: Feature = {
  registerPublicRoutes(app, { pool }) {
    app.get('/health', { logLevel: 'warn' }, async () => {
      await pool.query('select 1');
      return { status: 'ok' };
    });

    app.get('/openapi.json', () => app.swagger());
  },
};
