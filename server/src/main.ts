import { createApp } from './app';
import { ConfigError, parseConfig } from './config';
import { createContext } from './context';
import { closeOnSignal, startServer } from './server';

try {
  const context = createContext(parseConfig(process.env));
  const server = await startServer(createApp(context), context);
  closeOnSignal(server);
  context.logger.info({ port: server.port }, 'listening');
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exitCode = 1;
}
