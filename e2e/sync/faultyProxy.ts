import { setTimeout } from 'node:timers/promises';
import * as fc from 'fast-check';
import { startHttpServer, type RunningServer } from '../support/httpServer';

const CHECKSUM_HEADER = 'Catalog-Checksum';
const SCHEDULE_LENGTH = 1000;

const conditionsArbitrary = fc.record({
  /** Lets edits commit between the two requests of one sync. */
  latencyMs: fc.nat(30),
  fault: fc.oneof(
    { weight: 3, arbitrary: fc.constant('none') },
    { weight: 1, arbitrary: fc.constantFrom('connectionReset', 'errorStatus', 'truncatedBody') }
  ),
});

/** Forwards requests to `serverUrl` with seeded latency, and fails one in four. */
export function startFaultyProxy(serverUrl: string, seed: number): Promise<RunningServer> {
  const schedule = fc.sample(conditionsArbitrary, {
    seed,
    numRuns: SCHEDULE_LENGTH,
    unbiased: true,
  });
  let requestCount = 0;

  return startHttpServer(async (request, response) => {
    const { latencyMs, fault } = schedule[requestCount % SCHEDULE_LENGTH] ?? {};
    requestCount += 1;
    await setTimeout(latencyMs);
    if (fault === 'connectionReset') return response.destroy();
    if (fault === 'errorStatus') return response.writeHead(503).end();

    const upstreamResponse = await fetch(`${serverUrl}${request.url}`);
    const body = await upstreamResponse.text();
    return response
      .writeHead(upstreamResponse.status, {
        'Content-Type': 'application/json',
        [CHECKSUM_HEADER]: upstreamResponse.headers.get(CHECKSUM_HEADER) ?? [],
      })
      .end(fault === 'truncatedBody' ? body.slice(0, body.length / 2) : body);
  });
}
