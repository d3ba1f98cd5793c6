import type { DestinationStream, Logger } from 'pino';

import { createAccountService, type AccountService } from './auth/accountService';
import { createMailer } from './auth/mailer';
import { createSignInService, type SignInService } from './auth/signInService';
import type { Config } from './config';
import { openDatabase, type Database } from './database/connection';
import { createLogger } from './logger';
import { createSellerService, type SellerService } from './seller/sellerService';
import {
  createSubscriptionService,
  type SubscriptionService,
} from './subscriptions/subscriptionService';
import type { Clock } from './time';

export interface Context {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  accounts: AccountService;
  signIn: SignInService;
  subscriptions: SubscriptionService;
  seller: SellerService;
}

interface ContextOverrides {
  clock?: Clock;
  logStream?: DestinationStream;
}

/** Opens and migrates the database, and builds every service on it. */
export function createContext(config: Config, overrides: ContextOverrides = {}): Context {
  const { authSecret, timeZone } = config;
  const clock = overrides.clock ?? Date.now;
  const logger = createLogger(config.logLevel, overrides.logStream);
  const mailer = createMailer(config, logger);
  const database = openDatabase(config.databasePath);
  const accounts = createAccountService(database, clock);

  return {
    config,
    clock,
    logger,
    database,
    accounts,
    signIn: createSignInService({ database, clock, mailer, accounts, authSecret }),
    subscriptions: createSubscriptionService(database, clock, timeZone),
    seller: createSellerService(database, clock, timeZone),
  };
}
