import sirv from 'sirv';
import { startHttpServer, type RunningServer } from './httpServer';

/** Serves `directory`, with index.html as the response to every route of the app. */
export function startStaticHost(directory: string): Promise<RunningServer> {
  return startHttpServer(sirv(directory, { single: true }));
}
