import { DevClient } from '@superapp/dev-server/dev-client.ts';
import { getNextStop, moveToward } from '@superapp/dev-server/simulator/travel.ts';
import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import { calculateHeading, type Point } from '@superapp/domain/geo.ts';
import type { AppServices, DevicePosition, LocationService } from '@superapp/mobile/platform/services.ts';
import type { Store } from '@superapp/mobile/state/persistence.ts';
import { sessionAtom } from '@superapp/mobile/state/session.ts';
import { gpsModeAtom, isDrivingAtom } from './dev-state.ts';

const UPDATE_INTERVAL_MS = 2000;
const DISTANCE_PER_UPDATE_KM = 0.12;

/** A location provider that the dev panel controls. It defaults to the capital of the signed-in user's country. */
export function createSimulatedLocation(
  { apiUrl, deviceCountry, location }: AppServices,
  store: Store,
): LocationService {
  const drivenPositions: Partial<Record<CountryCode, Point & { heading: number }>> = {};
  const getCountryCode = (): CountryCode => store.get(sessionAtom)?.user.country ?? deviceCountry ?? 'HN';

  function getPosition(): DevicePosition {
    const { lat, lng } = getCountry(getCountryCode()).capital;
    return { lat, lng, heading: 0, ...drivenPositions[getCountryCode()], timestampMs: Date.now() };
  }

  async function driveTowardNextStop(): Promise<void> {
    const session = store.get(sessionAtom);
    if (!store.get(isDrivingAtom) || session?.user.role !== 'courier') return;
    const client = new DevClient(apiUrl, session.token);
    const [order] = (await client.request('GET /orders', { query: { relation: 'courier', state: 'active' } })).items;
    if (!order) return;
    const [position, stop] = [getPosition(), getNextStop(order)];
    drivenPositions[getCountryCode()] = {
      ...moveToward(position, stop, DISTANCE_PER_UPDATE_KM),
      heading: calculateHeading(position, stop),
    };
  }
  // The vehicle stands still while the server is unreachable.
  setInterval(() => void driveTowardNextStop().catch(() => undefined), UPDATE_INTERVAL_MS);

  return {
    async requestPermission() {
      const mode = store.get(gpsModeAtom);
      return mode === 'device' ? location.requestPermission() : mode !== 'denied';
    },
    async getCurrentPosition() {
      const mode = store.get(gpsModeAtom);
      if (mode === 'device') return location.getCurrentPosition();
      if (mode !== 'simulated') throw new Error(`No position is available in GPS mode=${mode}`);
      return getPosition();
    },
    async watchPosition(listener) {
      const reportPosition = (): void => void this.getCurrentPosition().then(listener, () => undefined);
      reportPosition();
      const timer = setInterval(reportPosition, UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
