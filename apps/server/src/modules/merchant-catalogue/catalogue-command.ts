import { DomainError } from '@superapp/domain/errors.ts';
import { getActorMerchantId } from '../../actor.ts';
import { runCommand, type Command, type CommandOutcome } from '../../command.ts';
import type { Transaction } from '../../context.ts';
import { acquireNamedLock } from '../../transaction.ts';

export interface CatalogueTransaction extends Transaction {
  merchantId: string;
}

/** Runs `execute` as a command that excludes every other write to the caller's catalogue. */
export function runCatalogueCommand<Result>(
  command: Command,
  resourceId: string,
  execute: (transaction: CatalogueTransaction) => Promise<Result>,
): Promise<CommandOutcome<Result>> {
  const merchantId = getActorMerchantId(command.actor);
  return runCommand(command, resourceId, async (transaction) => {
    await acquireNamedLock(transaction, `catalogue:${merchantId}`);
    transaction.publishEvent({ type: 'merchant', merchantId });
    return execute({ ...transaction, merchantId });
  });
}

export function createNotInCatalogueError(field: 'sectionId' | 'itemId', id: string): DomainError {
  return new DomainError('not_found', `${field}=${id} is not in the caller's catalogue`, { field });
}

export function createIdInUseError(id: string): DomainError {
  return new DomainError('invalid_input', `id=${id} is already in use`, { field: 'id' });
}

export function assertWithinLimit(recordName: 'sections' | 'items', count: number, limit: number): void {
  if (count > limit) throw new DomainError('catalogue_full', `${count} ${recordName} exceed the limit of ${limit}`);
}
