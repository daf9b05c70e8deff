export interface Clock {
  getNow(): Date;
}

export const SYSTEM_CLOCK: Clock = { getNow: () => new Date() };
