import { createApp } from './app';
import { parseConfig } from './config';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const app = await createApp(config, process.stdout);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close());
  }
  await app.listen({ host: config.HOST, port: config.PORT });
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
