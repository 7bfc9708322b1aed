import { randomInt } from "node:crypto";

import {
  type GroupErrorReason,
  type Invitation,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  JOIN_CODE_LIFETIME_DAYS,
} from "@steadyplate/contracts/groups";
import { timestampSchema } from "@steadyplate/contracts/primitives";
import { millisecondsInDay } from "date-fns/constants";
import { type DocumentReference, type Firestore, Timestamp, type Transaction } from "firebase-admin/firestore";
import * as z from "zod";

import type { CoreServices } from "../../shared/coreServices";
import type { RateLimit } from "../../shared/rateLimit";
import { getGroupReference } from "./groupDocuments";

/** Counts `createGroup` and `renewJoinCode` together. */
export const JOIN_CODE_LIMIT: RateLimit = {
  name: "newJoinCodes",
  maxCount: 20,
  windowMs: millisecondsInDay,
  reason: "dailyLimitReached" satisfies GroupErrorReason,
};

/** `joinCodes/{code}`, which makes a code unique and maps it to its group. */
export const joinCodeDocumentSchema = z.object({ groupId: z.string(), expiresAt: timestampSchema });

export function getJoinCodeReference(firestore: Firestore, code: string): DocumentReference {
  return firestore.collection("joinCodes").doc(code);
}

export function generateJoinCode(): string {
  return Array.from({ length: JOIN_CODE_LENGTH }, () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)]).join(
    "",
  );
}

/** Reserves an unused code for `groupId`. It reads, so call it before the transaction's first write. */
export async function reserveJoinCode(
  { firestore, clock }: CoreServices,
  transaction: Transaction,
  groupId: string,
): Promise<Invitation> {
  let codeReference: DocumentReference;
  do {
    codeReference = getJoinCodeReference(firestore, generateJoinCode());
  } while ((await transaction.get(codeReference)).exists);

  const codeExpiresAt = clock.getTimeMs() + JOIN_CODE_LIFETIME_DAYS * millisecondsInDay;
  transaction.create(codeReference, { groupId, expiresAt: Timestamp.fromMillis(codeExpiresAt) });
  return { groupId, code: codeReference.id, codeExpiresAt };
}

/** Gives the group a new code and revokes `previousCode`. Call it before the transaction's first write. */
export async function replaceJoinCode(
  services: CoreServices,
  transaction: Transaction,
  groupId: string,
  previousCode: string | null,
): Promise<Invitation> {
  const invitation = await reserveJoinCode(services, transaction, groupId);
  if (previousCode !== null) transaction.delete(getJoinCodeReference(services.firestore, previousCode));
  transaction.update(getGroupReference(services.firestore, groupId), {
    code: invitation.code,
    codeExpiresAt: Timestamp.fromMillis(invitation.codeExpiresAt),
  });
  return invitation;
}
