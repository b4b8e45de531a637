import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { sleep } from '@/lib/async/sleep';
import type { ArtworkComment } from '@/types/account';
import type { Catalog, CatalogDelta } from '@/types/catalog';

import { handleAccountRoute } from './fake-account-routes';
import { FakeAccounts } from './fake-accounts';
import { type FakeReport, handleCommentRoute } from './fake-comment-routes';
import { buildRefusal, type FakeReply } from './fake-replies';
import { buildCatalog } from '../fixtures/catalog';
import { mediaContentByUrl } from '../fixtures/media';

export const API_URL = 'https://api.example.com';
const CAPTIVE_PORTAL_PAGE = '<html>Accept the terms to use our Wi-Fi</html>';

export type FakeRequest = {
  /** Method and path, as in "GET /sync". */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  getHeader(name: string): string | undefined;
};
/** Returns undefined for a route that it does not serve. */
export type RouteHandler = (request: FakeRequest) => FakeReply | undefined;

export { buildRefusal };

/** The API in memory. Tests can tell it to delay, fail or refuse. */
export class FakeApiServer {
  /** "repliesLost" handles each request, and then drops the reply. */
  network: 'online' | 'offline' | 'captivePortal' | 'repliesLost' = 'online';
  delayMs = 0;
  readonly requests: FakeRequest[] = [];
  readonly mediaRequestUrls: string[] = [];
  readonly accounts = new FakeAccounts();
  /** Oldest first. */
  readonly comments: ArtworkComment[] = [];
  readonly reports: FakeReport[] = [];

  private readonly handlers: RouteHandler[] = [
    (request) => this.handleSync(request),
    (request) => handleAccountRoute(this, request),
    (request) => handleCommentRoute(this, request),
  ];
  private nextDelta: CatalogDelta | null = null;

  constructor(public catalog: Catalog = buildCatalog()) {}

  /** A later handler takes precedence. Returns the function that removes it. */
  addHandler(handler: RouteHandler): () => void {
    this.handlers.unshift(handler);
    return () => this.handlers.splice(this.handlers.indexOf(handler), 1);
  }

  /** Gives `reply` to the next request for `route`, instead of handling it. */
  replyOnce(route: string, reply: FakeReply): void {
    const removeHandler = this.addHandler((request) => {
      if (request.route !== route) return undefined;
      removeHandler();
      return reply;
    });
  }

  publishChanges(changes: Partial<Catalog>): void {
    this.catalog = { ...this.catalog, ...changes, revision: `${this.catalog.revision}x` };
  }

  /** Sends `delta` to a client that has its base revision. */
  publishDelta(delta: CatalogDelta): void {
    this.nextDelta = delta;
  }

  async fetchMedia(url: string, signal: AbortSignal): Promise<string> {
    const path = url.replace(API_URL, '');
    this.mediaRequestUrls.push(path);
    if (this.delayMs > 0) await sleep(this.delayMs, signal);
    if (this.network === 'captivePortal') return CAPTIVE_PORTAL_PAGE;
    const content = mediaContentByUrl.get(path);
    if (signal.aborted || this.network !== 'online' || content === undefined) {
      throw new Error(`GET ${path} failed.`);
    }
    return content;
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (this.network === 'offline') throw new AxiosError('Offline', AxiosError.ERR_NETWORK, config);
    const timeoutMs = config.timeout ?? Infinity;
    if (this.delayMs > 0) await sleep(Math.min(this.delayMs, timeoutMs));
    if (this.delayMs >= timeoutMs) throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);

    const { status, body } = this.handleRequest(config);
    if (this.network === 'repliesLost')
      throw new AxiosError('Reset', AxiosError.ERR_NETWORK, config);
    const data = typeof body === 'string' ? body : (JSON.stringify(body) ?? '');
    const response = { status, statusText: '', headers: {}, config, data };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  private handleRequest(config: InternalAxiosRequestConfig): FakeReply {
    if (this.network === 'captivePortal') return { status: 200, body: CAPTIVE_PORTAL_PAGE };
    const request: FakeRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body: config.data && JSON.parse(config.data),
      getHeader: (name) => config.headers.get(name)?.toString(),
    };
    this.requests.push(request);
    for (const handler of this.handlers) {
      const reply = handler(request);
      if (reply) return reply;
    }
    return buildRefusal(404, 'http_404');
  }

  private handleSync({ route, query, getHeader }: FakeRequest): FakeReply | undefined {
    if (route !== 'GET /sync') return undefined;
    if (this.nextDelta && query.since === this.nextDelta.baseRevision) {
      return { status: 200, body: this.nextDelta };
    }
    const isCurrent = getHeader('If-None-Match') === `W/"${this.catalog.revision}"`;
    return isCurrent ? { status: 304 } : { status: 200, body: this.catalog };
  }
}
