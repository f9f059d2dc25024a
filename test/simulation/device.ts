import {setTimeout} from 'node:timers/promises';
import axios from 'axios';
import type {AxiosRequestConfig} from 'axios';
import {eq} from 'drizzle-orm';
import type {SurfSession} from '../../models/session';
import {createApi} from '../../services/api/client';
import type {Api} from '../../services/api/client';
import {ApiError} from '../../services/api/errors';
import {captureOutstandingConditions} from '../../services/conditions/captureQueue';
import {openDatabase} from '../../services/database/database';
import type {Database} from '../../services/database/database';
import {media} from '../../services/database/schema';
import {TransferError} from '../../services/device/transferError';
import type {UploadOptions} from '../../services/device/types';
import {createUploadQueue} from '../../services/media/uploadQueue';
import {pullChanges} from '../../services/sync/pull';
import {pushOutbox} from '../../services/sync/push';
import {createFakeCapabilities} from '../fakes/capabilities';
import type {FakeCapabilities} from '../fakes/capabilities';
import type {Random} from './random';

const DATABASE_FILE_NAME = 'journal.db';

export interface DeviceOptions {
  apiUrl: string;
  accessToken: string;
  random: Random;
  getTimeMs(): number;
}

/** The app's database and sync code on a phone with a faulty network and clock. */
export class SimulatedDevice {
  isOnline = true;
  /** The chance that a request is delayed, and the chance that a response is lost. */
  faultProbability = 0;
  clockSkewMs = 0;
  /** The session as an open form read it. */
  openedSession: SurfSession | null = null;
  database!: Database;
  readonly capabilities: FakeCapabilities;
  private readonly api: Api;
  private readonly delayedRequests: AxiosRequestConfig[] = [];

  private constructor(private readonly options: DeviceOptions) {
    const {apiUrl, accessToken} = options;
    this.capabilities = createFakeCapabilities({apiUrl});
    this.api = createApi({apiUrl, getToken: () => accessToken});
    this.api.http.interceptors.request.use(config => {
      if (!this.isOnline) {
        throw new ApiError('no_connection', 'the device is offline');
      }
      if (this.isFaultDue()) {
        this.delayedRequests.push({
          method: config.method,
          url: config.url,
          data: config.data,
          params: config.params,
        });
        throw new ApiError('timeout', 'the request is delayed');
      }
      return config;
    });
    this.api.http.interceptors.response.use(response => {
      if (this.isFaultDue()) {
        throw new ApiError('timeout', 'the response is lost');
      }
      return response;
    });
  }

  static async create(options: DeviceOptions): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(options);
    await device.open();
    return device;
  }

  async restart(): Promise<void> {
    await this.database.close();
    await this.open();
  }

  async push(): Promise<void> {
    await pushOutbox(this.database, this.api);
  }

  pull(): Promise<void> {
    return this.tolerateFaults(pullChanges(this.database, this.api));
  }

  capture(): Promise<void> {
    return this.tolerateFaults(
      captureOutstandingConditions(this.database, this.api),
    );
  }

  async upload(): Promise<void> {
    const {files, images} = this.capabilities;
    const queue = createUploadQueue({
      database: this.database,
      api: this.api,
      device: {
        images,
        files: {...files, upload: options => this.transferFile(options)},
      },
      directory: 'media',
    });
    queue.start();
    do {
      await setTimeout(1);
    } while (
      await this.database.orm.$count(media, eq(media.uploadState, 'uploading'))
    );
    await queue.stop();
  }

  /** Lets the requests that timed out reach the server now, long after newer ones. */
  async deliverDelayedRequests(): Promise<void> {
    for (const request of this.delayedRequests.splice(0)) {
      const {url, headers} = this.api.describeRequest(request.url ?? '');
      await axios.request({
        ...request,
        url,
        headers,
        validateStatus: status => status < 300 || status === 404,
      });
    }
  }

  async dispose(): Promise<void> {
    await this.database.close();
    this.capabilities.controls.dispose();
  }

  private async open(): Promise<void> {
    this.database = await openDatabase(
      await this.capabilities.database.open(DATABASE_FILE_NAME),
      () => new Date(this.options.getTimeMs() + this.clockSkewMs),
    );
  }

  private isFaultDue(): boolean {
    return this.options.random.isHit(this.faultProbability);
  }

  private async transferFile(options: UploadOptions) {
    const response = this.isOnline
      ? await this.capabilities.files.upload(options)
      : null;
    if (response === null || this.isFaultDue()) {
      throw new TransferError('network');
    }
    return response;
  }

  private async tolerateFaults(operation: Promise<void>): Promise<void> {
    try {
      await operation;
    } catch (error) {
      if (!(error instanceof ApiError && error.status === null)) {
        throw error;
      }
    }
  }
}
