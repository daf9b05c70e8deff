import type { Vehicle } from '@superapp/domain/contract/accounts.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { normalizeText } from '@superapp/domain/text.ts';
import { readMerchantTemplates, selectLanguage, type MerchantTemplate } from './catalogue-files.ts';
import { createDemoId, DEMO_CITIES, getScatteredPoint, MARKETS, type DemoCity } from './cities.ts';
import { getDemoEmail } from './demo-accounts.ts';

const SIMULATED_EMAIL_SUFFIX = '@simulator.example.com';

export interface DemoMerchant extends MerchantTemplate {
  id: string;
  point: Point;
  /** The staff account that the simulator uses. */
  simulatedEmail: string;
}

export interface DemoCourier {
  city: DemoCity;
  email: string;
  name: string;
  vehicle: Vehicle;
  /** Where a simulated courier waits between jobs. */
  idlePoint: Point;
}

const COURIER_TEMPLATES: { name: string; class: Vehicle['class']; model: string; role?: 'courier' | 'driver' }[] = [
  { name: 'Carlos Mejía ~ Andre Campbell', class: 'motorcycle', model: 'Honda CB125' },
  { name: 'Daniela Reyes ~ Shanice Brown', class: 'motorcycle', model: 'Yamaha YBR 125' },
  { name: 'Wilmer Castro ~ Kemar Reid', class: 'motorcycle', model: 'Suzuki GN 125' },
  { name: 'Marta Aguilar ~ Tanya Gordon', class: 'standard', model: 'Toyota Corolla' },
  { name: 'Ernesto Paz ~ Winston Clarke', class: 'luxury', model: 'Mercedes-Benz E 300' },
  { name: 'Óscar Núñez ~ Omar Bailey', class: 'standard', model: 'Hyundai Elantra' },
  { name: 'Luis Herrera ~ Dwayne Morgan', class: 'motorcycle', model: 'Honda XR150', role: 'courier' },
  { name: 'Sofía Ramos ~ Keisha Grant', class: 'standard', model: 'Kia Rio', role: 'driver' },
];

function createSimulatedEmail(role: string, index: number, city: DemoCity): string {
  return `${role}${index}.${normalizeText(city.name).replaceAll(' ', '-')}${SIMULATED_EMAIL_SUFFIX}`;
}

export function isSimulatedEmail(email: string): boolean {
  return email.endsWith(SIMULATED_EMAIL_SUFFIX);
}

export function getDemoUserId(email: string): string {
  return createDemoId('user', email);
}

/** Nearest to the centre first. Merchants that close at night are the farthest. */
export function listDemoMerchants(city: DemoCity): DemoMerchant[] {
  const hasClosingTime = ({ hours }: MerchantTemplate): boolean => hours.some(({ open, close }) => open !== close);
  return readMerchantTemplates(city.country)
    .sort((first, second) => Number(hasClosingTime(first)) - Number(hasClosingTime(second)))
    .map((template, index) => ({
      ...template,
      id: createDemoId('merchant', city.name, template.name),
      point: getScatteredPoint(city, index, 1.1 + 0.07 * index),
      simulatedEmail: createSimulatedEmail('merchant', index, city),
    }));
}

/** The simulated couriers and, in a capital, the two demo accounts. */
export function listDemoCouriers(city: DemoCity): DemoCourier[] {
  return COURIER_TEMPLATES.filter(({ role }) => city.isCapital || !role).map(({ name, role, ...vehicle }, index) => ({
    city,
    email: role ? getDemoEmail(role, city.country) : createSimulatedEmail('courier', index, city),
    name: selectLanguage(name, MARKETS[city.country].language),
    vehicle: { ...vehicle, plate: `BAK ${2041 + 613 * index + 37 * DEMO_CITIES.indexOf(city)}` },
    idlePoint: getScatteredPoint(city, index + 1, 0.9 + 0.15 * index),
  }));
}
