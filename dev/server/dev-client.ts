import type { RouteArguments, RouteKey, RouteResponse } from '@superapp/domain/contract/index.ts';
import { buildHttpRequest, type UntypedRouteInput } from '@superapp/domain/http-request.ts';
import { LIMITS } from '@superapp/domain/limits.ts';

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${LIMITS.signInCodeLength}}\\b`);

export const SIMULATOR_SWITCH_NAMES = ['areMerchantsEnabled', 'areCouriersEnabled'] as const;
export type SimulatorSwitches = Record<(typeof SIMULATOR_SWITCH_NAMES)[number], boolean>;

/** A client of the dev server for the dev panel, the simulator and tests. It runs in Node and in the app. */
export class DevClient {
  readonly apiUrl: string;
  readonly token: string | undefined;

  constructor(apiUrl: string, token?: string) {
    this.apiUrl = apiUrl;
    this.token = token;
  }

  request<Key extends RouteKey>(routeKey: Key, ...[input]: RouteArguments<Key>): Promise<RouteResponse<Key>> {
    return this.sendRequest(routeKey, input as UntypedRouteInput | undefined);
  }

  /** Returns the newest code that the SMS or e-mail fake received for `destination`. */
  async readSignInCode(destination: string): Promise<string> {
    const { items } = await this.sendRequest<{ items: { text: string }[] }>('GET /dev/messages', {
      query: { to: destination },
    });
    const code = items[0]?.text.match(SIGN_IN_CODE_PATTERN)?.[0];
    if (!code) throw new Error(`No sign-in code was sent to destination=${destination}`);
    return code;
  }

  async signIn(email: string): Promise<RouteResponse<'POST /auth/verify'>> {
    const { destination } = await this.request('POST /auth/code', { body: { email } });
    return this.request('POST /auth/verify', { body: { email, code: await this.readSignInCode(destination) } });
  }

  /** Applies `changes` and returns all switches. */
  updateSimulator(changes: Partial<SimulatorSwitches>): Promise<SimulatorSwitches> {
    return this.sendRequest('PATCH /dev/simulator', { body: changes });
  }

  private async sendRequest<Result>(routeKey: string, input: UntypedRouteInput = {}): Promise<Result> {
    const { path, ...init } = buildHttpRequest(routeKey, input, this.token);
    const response = await fetch(this.apiUrl + path, init);
    if (!response.ok)
      throw new Error(`${routeKey} failed with statusCode=${response.status}: ${await response.text()}`);
    return (await response.json()) as Result;
  }
}
