import type { Mention } from '../../spans';

/** How strongly each observation says that a name is the issuer's. Each counts once for a name. */
export const EVIDENCE_SCORES = {
  /** Under the account of a payment part. */
  creditor: 12,
  issuerLabel: 8,
  /** On one line with its address, as over an envelope's window. */
  senderLine: 4,
  copyright: 4,

  payee: 3,
  /** Matches a web or email address. */
  domain: 3,
  legalForm: 3,
  contactDetails: 2.5,
  firstName: 2,
  wordOfDomain: 2,
  signature: 2,
  largePrint: 1.5,
  organization: 1.5,
  topRow: 1,
  firstAddress: 1,
  footer: 1,
  repeated: 1,
  laterAddress: -1,
  /** Most documents name the bank that holds the issuer's account. */
  bank: -3,
  recipient: -10,
};

export type Evidence = keyof typeof EVIDENCE_SCORES;

/** One occurrence of a name. */
export interface Candidate extends Mention<string> {
  evidence: Evidence[];
}
