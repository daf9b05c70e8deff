import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that throws if no provider is mounted. */
export function createRequiredContext<Value>(contextName: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }
  return [context, useRequiredValue];
}
