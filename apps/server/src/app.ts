import { setMaxListeners } from 'node:events';
import Fastify, { LogController } from 'fastify';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import { addressRoutes } from './accounts/addressRoutes';
import { operatorAccountRoutes } from './accounts/operatorRoutes';
import { accountRoutes } from './accounts/routes';
import { AREAS_REVISION } from './areas/areas';
import { areaRoutes } from './areas/routes';
import { operatorProductRoutes } from './catalogue/operatorRoutes';
import { catalogueRoutes } from './catalogue/routes';
import { supplierRoutes } from './catalogue/supplierRoutes';
import { cityRoutes } from './city/routes';
import { dayRoutes } from './console/dayRoutes';
import { moneyRoutes } from './console/moneyRoutes';
import { operatorOrderRoutes } from './console/orderRoutes';
import { supplierMoneyRoutes } from './console/supplierMoneyRoutes';
import { firstValueOf } from './db/meta';
import { timerRunner } from './db/timers';
import { courierRoutes } from './dispatch/courierRoutes';
import { jobRoutes } from './dispatch/jobRoutes';
import { troubleRoutes } from './dispatch/troubleRoutes';
import { hearCourierAgain, orderTimer } from './dispatch/waiting';
import { eventRoutes } from './events/routes';
import { isHttps } from './http/api';
import type { Api, Routes } from './http/api';
import { BODY_BYTES, SCHEMA_COMPILERS, readJsonBodies } from './http/bodies';
import { compressReplies } from './http/compression';
import { answerError, loggable } from './http/errors';
import { guardRoutes } from './http/guard';
import { describeRoutes } from './http/openApi';
import { refuseUnnamedProxies } from './http/proxies';
import { Refusal } from './http/refusal';
import { logRequests } from './http/requestLog';
import { statusRoutes } from './status/routes';
import { takeRequestsInTurns } from './http/turns';
import { serveWebApp } from './http/webApp';
import { receiverPlaceRoutes } from './links/placeRoutes';
import { serveReceiverPage } from './links/previewPage';
import { receiverRoutes } from './links/receiverRoutes';
import { senderRoutes } from './links/senderRoutes';
import { shopLinkRoutes, shopRoutes } from './links/shopRoutes';
import { messageRoutes } from './messages/routes';
import { noticeTimer } from './notices/timer';
import { placingRoutes } from './ordering/placingRoutes';
import { orderRoutes } from './ordering/routes';
import { bankFeedRoutes, operatorTransferRoutes } from './paying/bankRoutes';
import { gatewayRoutes } from './paying/gatewayRoutes';
import { chargeTimer, lookUpTimer } from './paying/lookUps';
import { paymentRoutes } from './paying/routes';
import { withdrawalRoutes } from './paying/withdrawalRoutes';
import { identify } from './people/sessions';
import { photoRoutes } from './photos/routes';
import { randomToken } from './secrets';
import type { Parts, Services } from './services';
import { settingsRoutes } from './settings/routes';
import { pruneTimer } from './upkeep/prune';

/** Grouped by who they are for. Each route still states its own access rule. */
const ROUTES: Record<string, Routes[]> = {
  anyone: [statusRoutes, accountRoutes, catalogueRoutes, cityRoutes],
  linkHolders: [receiverRoutes, receiverPlaceRoutes, shopRoutes],
  banks: [gatewayRoutes, bankFeedRoutes],
  everyParty: [eventRoutes, photoRoutes, orderRoutes, troubleRoutes, messageRoutes],
  customers: [addressRoutes, placingRoutes, paymentRoutes, withdrawalRoutes, senderRoutes],
  couriers: [jobRoutes, courierRoutes],
  operators: [
    operatorAccountRoutes,
    areaRoutes,
    supplierRoutes,
    shopLinkRoutes,
    operatorProductRoutes,
    operatorOrderRoutes,
    dayRoutes,
    moneyRoutes,
    supplierMoneyRoutes,
    operatorTransferRoutes,
    settingsRoutes,
  ],
};

const TIMERS = [orderTimer, chargeTimer, lookUpTimer, noticeTimer, pruneTimer];

export interface AppOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  rateLimits: boolean;
  logRequests?: boolean;
  /** The exported web app. Without it, only the API is served. */
  webDir?: string;
  /** Routes that only the demo or the stand-in has. */
  extraRoutes?: Routes[];
}

export interface App {
  server: FastifyInstance;
  services: Services;
}

/** Builds the server without listening. Its timers start when it listens, and closing it leaves the database open. */
export async function buildApp(parts: Parts, options: AppOptions): Promise<App> {
  const server = Fastify({
    logger: options.logger,
    trustProxy: options.trustProxy,
    // The default lines hold the URL, and with it link tokens and photo signatures.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_BYTES,
    requestTimeout: 120_000,
    schemaController: { compilersFactory: SCHEMA_COMPILERS },
    frameworkErrors: answerError,
  });
  const closing = new AbortController();
  // Every pause of every timer listens to it.
  setMaxListeners(0, closing.signal);
  const services: Services = {
    ...parts,
    secret: await firstValueOf(parts.db, 'secret', randomToken()),
    closing: closing.signal,
    origin: () =>
      services.publicUrl ?? (server.server.listening ? server.listeningOrigin : 'http://localhost'),
    runDueTimers: () => timers.runDue(),
    reportError: (error, doing) => server.log.error(loggable(error), `${doing} failed`),
  };
  const timers = timerRunner(
    services,
    TIMERS.map((timer) => timer(services)),
  );

  await firstValueOf(parts.db, AREAS_REVISION, randomToken());

  let upkeep: Promise<void> | undefined;
  server.addHook('onListen', async () => void (upkeep ??= timers.keepRunning(closing.signal)));
  server.addHook('preClose', async () => {
    closing.abort();
    parts.db.signals.wakeAll();
    await upkeep;
  });

  if (options.logRequests) logRequests(server);
  readJsonBodies(server);
  server.setErrorHandler(answerError);
  await server.register(
    async (api: Api) => {
      takeRequestsInTurns(api);
      if (options.trustProxy) refuseUnnamedProxies(api);
      await guardRoutes(
        api,
        services,
        (_, authorization) => identify(services, authorization, hearCourierAgain),
        options.rateLimits,
      );
      await compressReplies(api);
      await describeRoutes(api);
      for (const routes of [...Object.values(ROUTES).flat(), ...(options.extraRoutes ?? [])])
        routes(api, services);
    },
    { prefix: '/api' },
  );

  const { webDir } = options;
  if (webDir)
    await server.register(async (scope) => {
      await serveWebApp(scope, webDir, isHttps(services));
      serveReceiverPage(scope, services, webDir);
    });
  else server.setNotFoundHandler(() => Promise.reject(new Refusal('not_found')));
  return { server, services };
}
