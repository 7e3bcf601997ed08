import { expect, type APIRequestContext } from '@playwright/test';
import accounts from '../../dev/accounts.json';

type FetchOptions = Parameters<APIRequestContext['fetch']>[1];

/** One test's own server and database. */
export class Backend {
  private constructor(
    private readonly request,
    private readonly controlUrl: string,
    readonly apiUrl: string,
  ) {}

  /** `seed` is "agency" for the demo agency, or "empty" for only the admin and staff logins. */
  static async start(request, seed) {
    const response = await request.post('/instances', { data: { seed }, timeout: 60_000 });
    const { id, apiUrl } = await response.json();
    return new Backend(request, `/instances/${id}`, apiUrl);
  }

  async stop() {
    await this.request.delete(this.controlUrl, { timeout: 60_000 });
  }

  /** Calls the API as a visitor or, with `role`, as that seeded account, and expects success. */
  async callApi(role, method, path, options: FetchOptions = {}) {
    const authorization = role && {
      Authorization: `Bearer ${(await this.logIn(role)).accessToken}`,
    };
    const response = await this.request.fetch(this.apiUrl + path, {
      method,
      ...options,
      headers: { ...authorization, ...options.headers },
    });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  logIn(role) {
    return this.callApi(null, 'POST', '/auth/login', { data: accounts[role] });
  }

  async findModel(displayName) {
    const { items } = await this.callApi('staff', 'GET', '/models', {
      params: { search: displayName },
    });
    return items[0];
  }

  /** Fixes the server's clock. `page.clock` sets the app's. */
  async setTime(time) {
    await this.request.put(`${this.controlUrl}/clock`, { data: { time } });
  }

  async getMails() {
    return (await this.request.get(`${this.controlUrl}/mails`)).json();
  }

  /** Runs a recurring job now. */
  async runJob(name) {
    await expect(await this.request.post(`${this.controlUrl}/jobs/${name}`)).toBeOK();
  }
}
