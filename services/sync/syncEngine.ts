import isEqual from 'fast-deep-equal';
import {createStore} from 'zustand/vanilla';
import type {Api} from '../api/client';
import {createBackgroundTask} from '../backgroundTask';
import type {BackgroundService} from '../backgroundTask';
import {captureOutstandingConditions} from '../conditions/captureQueue';
import type {ChangeListener, Database} from '../database/database';
import type {
  AppStateMonitor,
  NetworkMonitor,
  Unsubscribe,
} from '../device/types';
import {listenForEvents} from './events';
import {pullChanges} from './pull';
import {pushOutbox} from './push';
import {readSyncStatus} from './status';
import type {ConnectionState, SyncStatus} from './status';

// Events only shorten the wait: polling delivers everything when they are lost.
const POLL_INTERVAL_MS = 60_000;
const SOCKET_RECONNECT_DELAY_MS = 3000;

export interface SyncEngine {
  /** Allows network use, which waits for the first Journal page. Idempotent. */
  start(): void;
  /** Tries everything that is waiting, without its backoff delay. */
  syncNow(): void;
  /** After a 401, pauses all network use and keeps everything. */
  setNeedsSignIn(needsSignIn: boolean): void;
  getStatus(): SyncStatus;
  subscribe(listener: () => void): Unsubscribe;
  /** Resolves once the database can be closed. */
  dispose(): Promise<void>;
}

export interface SyncEngineOptions {
  database: Database;
  api: Api;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  /** Started and stopped together with the engine's own tasks. */
  services?: BackgroundService[];
}

export async function createSyncEngine({
  database,
  api,
  network,
  appState,
  services = [],
}: SyncEngineOptions): Promise<SyncEngine> {
  const connection: ConnectionState = {
    isOnline: true,
    needsSignIn: false,
    pushError: null,
    pullError: null,
    serverSyncVersion: null,
  };
  const initialStatus = await readSyncStatus(database, connection);
  const statusStore = createStore(() => initialStatus);
  let phase: 'created' | 'started' | 'disposed' = 'created';

  const statusTask = createBackgroundTask({
    async run() {
      const status = await readSyncStatus(database, connection);
      if (!isEqual(status, statusStore.getState())) {
        statusStore.setState(status, true);
      }
    },
  });

  function updateConnection(changes: Partial<ConnectionState>): void {
    Object.assign(connection, changes);
    statusTask.request();
  }

  const pullTask = createBackgroundTask({
    run: signal => pullChanges(database, api, signal),
    repeatIntervalMs: POLL_INTERVAL_MS,
    onSettled: pullError => updateConnection({pullError}),
  });

  const pushTask = createBackgroundTask({
    async run(signal) {
      const {sentCount, hasMore, error} = await pushOutbox(
        database,
        api,
        signal,
      );
      if (sentCount > 0) {
        pullTask.request();
      }
      if (hasMore) {
        pushTask.request();
      }
      if (error) {
        throw error;
      }
    },
    onSettled: pushError => updateConnection({pushError}),
  });

  const captureTask = createBackgroundTask({
    run: signal => captureOutstandingConditions(database, api, signal),
  });

  const eventTask = createBackgroundTask({
    run: signal =>
      listenForEvents(
        api,
        {
          onSyncVersion(serverSyncVersion) {
            updateConnection({serverSyncVersion});
            pullTask.request();
          },
          // The pull gets the same refusal, and the API client reports it.
          onAuthenticationFailure: pullTask.request,
        },
        signal,
      ),
    repeatIntervalMs: SOCKET_RECONNECT_DELAY_MS,
  });

  const networkServices = [
    pullTask,
    pushTask,
    captureTask,
    eventTask,
    ...services,
  ];

  async function stopNetworkServices(): Promise<void> {
    await Promise.all(networkServices.map(service => service.stop()));
  }

  function restartNetworkServices(): void {
    if (phase === 'started' && connection.isOnline && !connection.needsSignIn) {
      networkServices.forEach(service => service.start());
    } else {
      stopNetworkServices();
    }
  }

  const handleChange: ChangeListener = changed => {
    if (changed.has('outbox')) {
      pushTask.request();
    }
    if (changed.has('session') || changed.has('spot')) {
      captureTask.request();
    }
    if (
      changed.has('outbox') ||
      changed.has('syncProgress') ||
      changed.has('media')
    ) {
      statusTask.request();
    }
  };

  const subscriptions = [database.subscribe(handleChange)];
  statusTask.start();

  return {
    start() {
      if (phase !== 'created') {
        return;
      }
      phase = 'started';
      subscriptions.push(
        // The first call reports the current state, which starts the services.
        network.subscribe(isOnline => {
          updateConnection({isOnline});
          restartNetworkServices();
        }),
        appState.subscribe(isForeground => {
          if (isForeground) {
            restartNetworkServices();
          }
        }),
      );
    },
    syncNow: restartNetworkServices,
    setNeedsSignIn(needsSignIn) {
      updateConnection({needsSignIn, pushError: null, pullError: null});
      restartNetworkServices();
    },
    getStatus: statusStore.getState,
    subscribe: statusStore.subscribe,
    async dispose() {
      phase = 'disposed';
      subscriptions.forEach(unsubscribe => unsubscribe());
      await Promise.all([stopNetworkServices(), statusTask.stop()]);
    },
  };
}
