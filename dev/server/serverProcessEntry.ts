import { startDevServer } from './startDevServer.ts';

// The child side of `startServerProcess`.
const [databaseUrl = '', port = '0'] = process.argv.slice(2);
const server = await startDevServer({
  databaseUrl,
  port: Number(port),
  overrides: { logLevel: 'fatal' },
});

process.on('message', () => {
  const { user, system } = process.cpuUsage();
  process.send?.({
    cpuMs: (user + system) / 1000,
    residentMb: process.memoryUsage.rss() / 2 ** 20,
  });
});
process.on('disconnect', () => process.exit());
process.send?.(server.url);
