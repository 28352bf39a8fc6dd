// Every company and account is invented. The QR-IBANs have valid check digits.

export interface Company {
  name: string;
  brand: string;
  color: string;
  street: string;
  buildingNumber: string;
  postalCode: string;
  town: string;
}

export interface Creditor extends Company {
  qrIban: string;
}

export const ALPENSTROM: Creditor = {
  name: 'Alpenstrom AG',
  brand: 'Alpenstrom',
  color: '#0b6b4f',
  street: 'Werkstrasse',
  buildingNumber: '12',
  postalCode: '8004',
  town: 'Zürich',
  qrIban: 'CH7731742000058204417',
};

export const DENTAL_PRACTICE: Creditor = {
  name: 'Zahnpraxis Uferblick',
  brand: 'Uferblick',
  color: '#0f7f92',
  street: 'Uferweg',
  buildingNumber: '48',
  postalCode: '8008',
  town: 'Zürich',
  qrIban: 'CH0331655000071930264',
};

export const GIPFELNET: Creditor = {
  name: 'Gipfelnet AG',
  brand: 'Gipfelnet',
  color: '#2446c7',
  street: 'Signalweg',
  buildingNumber: '7',
  postalCode: '3014',
  town: 'Bern',
  qrIban: 'CH2831818000026475903',
};

export const TAX_OFFICE: Creditor = {
  name: 'Steueramt Lindenwil',
  brand: 'Gemeinde Lindenwil',
  color: '#27406b',
  street: 'Dorfplatz',
  buildingNumber: '1',
  postalCode: '8499',
  town: 'Lindenwil',
  qrIban: 'CH1331590000084116728',
};

export const FIRNSCHUTZ: Creditor = {
  name: 'Firnschutz AG',
  brand: 'Firnschutz',
  color: '#8a2b4d',
  street: 'Kornmarktgasse',
  buildingNumber: '9',
  postalCode: '6004',
  town: 'Luzern',
  qrIban: 'CH4131927000039052186',
};

export const HAUSHALT_PLUS: Company = {
  name: 'Haushalt Plus AG',
  brand: 'Haushalt Plus',
  color: '#c2500f',
  street: 'Marktgasse',
  buildingNumber: '31',
  postalCode: '8400',
  town: 'Winterthur',
};

export const SEEFIT: Company = {
  name: 'Seefit AG',
  brand: 'Seefit',
  color: '#6738bd',
  street: 'Hafenstrasse',
  buildingNumber: '5',
  postalCode: '8038',
  town: 'Zürich',
};

export const NEIGHBOURHOOD_ASSOCIATION: Company = {
  name: 'Quartierverein Lindenwil',
  brand: 'Quartierverein',
  color: '#4c7a1d',
  street: 'Schulweg',
  buildingNumber: '3',
  postalCode: '8499',
  town: 'Lindenwil',
};

export const HEALTH_INSURER: Creditor = {
  name: 'Arvenkasse AG',
  brand: 'Arvenkasse',
  color: '#b3362b',
  street: 'Arvenweg',
  buildingNumber: '20',
  postalCode: '7000',
  town: 'Chur',
  qrIban: 'CH5431864000062748031',
};
