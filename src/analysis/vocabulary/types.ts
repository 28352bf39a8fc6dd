/**
 * Comma-separated phrases. Matching ignores case, accents, punctuation and the `linkingWords`
 * inside a phrase, so `date de facture` also matches "Date de la facture". `kündig*` matches the
 * start of a word and `*rechnung` its end; such a stem has at least four letters. Where phrases
 * overlap the longest counts: "dépôt de garantie" is not a warranty.
 */
type PhraseList = string;

/** Comma-separated entries of the form `phrase=number`. */
type ValueList = string;

interface Phrases {
  // What a document calls itself.
  billName: PhraseList;
  reminderName: PhraseList;
  receiptName: PhraseList;
  warrantyName: PhraseList;
  contractName: PhraseList;
  otherName: PhraseList;
  /** A field that cites another document, such as "contract number". */
  documentReference: PhraseList;
  /** Words of a heading that do not tell one document from another. */
  genericHeading: PhraseList;

  // Words that are typical of a document type.
  paymentPart: PhraseList;
  checkout: PhraseList;
  dunningWording: PhraseList;
  defect: PhraseList;
  contractWording: PhraseList;

  // Labels of dates.
  invoiceDate: PhraseList;
  documentDate: PhraseList;
  revisionDate: PhraseList;
  date: PhraseList;
  dueDate: PhraseList;
  purchaseDate: PhraseList;
  orderDate: PhraseList;
  startDate: PhraseList;
  endDate: PhraseList;
  expiryDate: PhraseList;
  /** Makes an "until" date in the same sentence an expiry date. */
  valid: PhraseList;
  birthDate: PhraseList;
  otherDate: PhraseList;

  // Words directly before a date or a duration.
  weekday: PhraseList;
  on: PhraseList;
  dated: PhraseList;
  from: PhraseList;
  until: PhraseList;
  /** Between the two dates of a period. */
  rangeTo: PhraseList;
  within: PhraseList;
  lasting: PhraseList;
  after: PhraseList;
  upon: PhraseList;
  during: PhraseList;
  atMost: PhraseList;

  // Payment conditions.
  payment: PhraseList;
  /** Means payment terms only directly before a number of days. */
  termsLabel: PhraseList;
  /** After a number of days, makes it a payment term. */
  fromInvoice: PhraseList;
  /** After a number of days, makes it a grace period. */
  fromDueDate: PhraseList;
  /** Says that money is owed or collected on a date in the same sentence. */
  fallsDue: PhraseList;
  withoutDiscount: PhraseList;
  discount: PhraseList;
  endOfMonth: PhraseList;
  immediately: PhraseList;
  paymentReceived: PhraseList;
  instalment: PhraseList;
  /** Marks the payment of a later bill. */
  next: PhraseList;
  /** Money that goes to the customer. */
  refund: PhraseList;
  /** Introduces the customer's own IBAN. */
  debtorAccount: PhraseList;

  // Labels of amounts.
  amountDue: PhraseList;
  grandTotal: PhraseList;
  total: PhraseList;
  amount: PhraseList;
  cardPayment: PhraseList;
  including: PhraseList;
  withTax: PhraseList;
  withoutTax: PhraseList;
  tax: PhraseList;
  /** Any other amount that is not the one to pay. */
  otherAmount: PhraseList;
  /** A balance in the customer's favour. */
  creditBalance: PhraseList;
  currencyLabel: PhraseList;
  swissFranc: PhraseList;
  euro: PhraseList;
  otherCurrency: PhraseList;

  // Durations.
  days: PhraseList;
  weeks: PhraseList;
  months: PhraseList;
  years: PhraseList;
  /** Can stand between a number and its unit: "two further years". */
  unitAdjective: PhraseList;
  /** A unit that can precede its number: "anni quattro". */
  leadingUnit: PhraseList;
  /** These depend on local holidays, and so give no date. */
  workingDays: PhraseList;

  // What a duration is about.
  minimumTerm: PhraseList;
  /** The length of anything; the rest of the sentence says of what. */
  length: PhraseList;
  /** Shows, like the name of a contract, that a `length` in its sentence is the term. */
  contractSubject: PhraseList;
  renewal: PhraseList;
  further: PhraseList;
  same: PhraseList;
  noRenewal: PhraseList;
  /** These deny a `renewal` word near them. */
  negationBefore: PhraseList;
  negationAfter: PhraseList;
  indefinite: PhraseList;
  notice: PhraseList;
  termination: PhraseList;
  timeLimit: PhraseList;
  beforeEnd: PhraseList;
  ordinaryNotice: PhraseList;
  /** Marks a notice period that is not the customer's ordinary one. */
  specialNotice: PhraseList;
  /** After a notice period, starts an exception or another way to end the contract. */
  otherwise: PhraseList;
  /** Tells the customer of something in advance. */
  announcement: PhraseList;
  /** The two sides of a contract, as the subject of a sentence. */
  provider: PhraseList;
  customer: PhraseList;
  warranty: PhraseList;
  /** Marks a warranty that is not the product's main one. */
  specialWarranty: PhraseList;
  otherTopic: PhraseList;
  /** Contains a keyword without its meaning: "due to" is not about a payment. */
  idiom: PhraseList;
  condition: PhraseList;
  conjunction: PhraseList;

  // Parties and addresses.
  creditorHeading: PhraseList;
  issuerLabel: PhraseList;
  /** A party that is often the issuer, but can also be its client or dealer. */
  payeeLabel: PhraseList;
  recipientLabel: PhraseList;
  nameLabel: PhraseList;
  honorific: PhraseList;
  organization: PhraseList;
  bank: PhraseList;
  contact: PhraseList;
  street: PhraseList;
  closing: PhraseList;
  /** Common words of forms and letters that are no part of a name. */
  formWord: PhraseList;
  subjectLabel: PhraseList;
  productLabel: PhraseList;
}

export type Concept = keyof Phrases;

export interface Vocabulary {
  phrases: Phrases;
  monthNames: ValueList;
  numbers: ValueList;
  /** Durations in months that have no separate number: "from year to year". */
  periods: ValueList;
  /** The same in days: "a fortnight". */
  dayPeriods: ValueList;
  /** Durations in months that count only next to their topic: "renews annually". */
  frequencies: ValueList;
  linkingWords: PhraseList;
  /** Frequent words that identify the language. */
  functionWords: PhraseList;
  /** Words whose period does not end a sentence. */
  abbreviations: PhraseList;
}
