import type { Card } from '@superapp/domain/contract/payments.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { createCardSchema, type CardFields } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { sql } from 'kysely';
import type { Command } from '../../command.ts';
import type { Database, Row } from '../../db/database.ts';
import { defineStatement } from '../../db/statements.ts';
import { runTransaction } from '../../transaction.ts';
import { lockUser } from '../users/user-queries.ts';
import { callGateway } from './call-gateway.ts';

const selectCard = defineStatement<{ userId: string; cardId?: string }, Row<'cards'>>(
  (_db, { userId, cardId }) =>
    sql`SELECT * FROM cards WHERE user_id = ${userId} AND coalesce(id = ${cardId}, is_default)`,
);

export function listCards(db: Database, userId: string): Promise<Card[]> {
  return db
    .selectFrom('cards')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('sequence', 'desc')
    .execute();
}

/** Without `cardId`, returns the default card. */
export async function getCard(db: Database, userId: string, cardId: string | undefined): Promise<Row<'cards'>> {
  const [card] = await selectCard(db, { userId, cardId });
  if (card) return card;
  throw new DomainError('card_not_found', `cardId=${cardId ?? 'default'} is not one of the caller's cards`, {
    field: 'cardId',
  });
}

/** Serialises changes to one user's cards, so that exactly one of them is the default. */
function changeCards<Result>(
  { context, actor }: Command,
  applyChange: (db: Database, userId: string) => Promise<Result>,
): Promise<Result> {
  return runTransaction<Result>(context, async (transaction) => {
    await lockUser(transaction, actor.userId);
    return applyChange(transaction.db, actor.userId);
  });
}

/** Saving the same card again replaces its token, so a retried request creates no duplicate. */
export async function addCard(command: Command, fields: CardFields): Promise<Card> {
  const { context } = command;
  const validation = createCardSchema(context.clock.getNow()).validate(fields);
  if (validation.error) {
    // Joi's own message would quote the value.
    const [violation] = validation.error.details;
    const field = String(violation?.path[0]);
    throw new DomainError('invalid_card', `${field} violates rule ${violation?.type}`, { field });
  }
  const card = validation.value;
  const result = await callGateway(context, (gateway) => gateway.tokeniseCard(card));
  if (result.status === 'unknown')
    throw new DomainError('gateway_unavailable', 'The gateway did not answer the tokenisation request');
  if (result.status === 'declined') {
    throw new DomainError('invalid_card', `The gateway refused the card with reason=${result.reason}`, {
      field: 'number',
      reason: result.reason,
    });
  }

  return changeCards(command, async (db, userId) => {
    const existingCards = await listCards(db, userId);
    const savedCard = await db
      .insertInto('cards')
      .values({
        userId,
        providerToken: result.token,
        brand: result.brand,
        last4: card.number.slice(-4),
        expiry: card.expiry,
        isDefault: existingCards.length === 0,
      })
      .onConflict((conflict) =>
        conflict.columns(['userId', 'brand', 'last4', 'expiry']).doUpdateSet({ providerToken: result.token }),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (existingCards.filter(({ id }) => id !== savedCard.id).length >= LIMITS.cardsPerUser)
      throw new DomainError('limit_reached', `A user can save at most ${LIMITS.cardsPerUser} cards`);
    return savedCard;
  });
}

async function markAsDefault(db: Database, userId: string, cardId: string): Promise<Card> {
  await db.updateTable('cards').set({ isDefault: false }).where('userId', '=', userId).execute();
  return db
    .updateTable('cards')
    .set({ isDefault: true })
    .where('id', '=', cardId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function setDefaultCard(command: Command, cardId: string): Promise<Card> {
  return changeCards(command, async (db, userId) => markAsDefault(db, userId, (await getCard(db, userId, cardId)).id));
}

/** If the default card is removed, the newest remaining card becomes the default. */
export function removeCard(command: Command, cardId: string): Promise<void> {
  return changeCards(command, async (db, userId) => {
    const card = await getCard(db, userId, cardId);
    await db.deleteFrom('cards').where('id', '=', card.id).execute();
    const [nextCard] = await listCards(db, userId);
    if (card.isDefault && nextCard) await markAsDefault(db, userId, nextCard.id);
  });
}
