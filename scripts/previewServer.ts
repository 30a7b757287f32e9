import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import handleRequest from 'serve-handler';

export interface PreviewServer {
  url: string;
  close: () => void;
}

/** Serves the output of `npm run export:preview` on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer((request, response) =>
    handleRequest(request, response, { public: 'dev/dist' }),
  );
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
