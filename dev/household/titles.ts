import type { Language } from '../../src/domain/settings';

/** What the household typed, in each language of the app. */
export const TITLES = {
  bicycle: { en: 'E-bike', de: 'E-Bike', fr: 'Vélo électrique', it: 'Bici elettrica' },
  bicycleService: {
    en: 'Bike service',
    de: 'Veloservice',
    fr: 'Service du vélo',
    it: 'Servizio bici',
  },
  childcare: { en: 'Holiday camp', de: 'Ferienlager', fr: 'Camp de vacances', it: 'Colonia' },
  dentist: {
    en: 'Dental hygiene',
    de: 'Dentalhygiene',
    fr: 'Hygiène dentaire',
    it: 'Igiene dentale',
  },
  electricity: { en: 'Electricity', de: 'Strom', fr: 'Électricité', it: 'Elettricità' },
  espresso: {
    en: 'Espresso machine',
    de: 'Espressomaschine',
    fr: 'Machine à café',
    it: 'Macchina da caffè',
  },
  glasses: { en: 'Glasses', de: 'Brille', fr: 'Lunettes', it: 'Occhiali' },
  gym: {
    en: 'Gym membership',
    de: 'Fitnessabo',
    fr: 'Abonnement de fitness',
    it: 'Abbonamento palestra',
  },
  headphones: { en: 'Headphones', de: 'Kopfhörer', fr: 'Casque audio', it: 'Cuffie' },
  healthInsurance: {
    en: 'Health insurance',
    de: 'Krankenkasse',
    fr: 'Assurance maladie',
    it: 'Cassa malati',
  },
  healthPremium: {
    en: 'Health premium',
    de: 'Krankenkassenprämie',
    fr: 'Prime maladie',
    it: 'Premio cassa malati',
  },
  heating: { en: 'Heating costs', de: 'Heizkosten', fr: 'Frais de chauffage', it: 'Riscaldamento' },
  holidayFlat: {
    en: 'Holiday flat',
    de: 'Ferienwohnung',
    fr: 'Location de vacances',
    it: 'Casa vacanze',
  },
  homeInsurance: {
    en: 'Home insurance',
    de: 'Hausrat',
    fr: 'Assurance ménage',
    it: 'Mobilia domestica',
  },
  internet: { en: 'Internet', de: 'Internet', fr: 'Internet', it: 'Internet' },
  laptop: { en: 'Laptop', de: 'Laptop', fr: 'Ordinateur portable', it: 'Portatile' },
  lease: { en: 'Flat lease', de: 'Mietvertrag', fr: 'Bail à loyer', it: 'Contratto di locazione' },
  mobilePlan: {
    en: 'Mobile plan',
    de: 'Handyabo',
    fr: 'Abonnement mobile',
    it: 'Abbonamento mobile',
  },
  musicLessons: {
    en: 'Piano lessons',
    de: 'Klavierstunden',
    fr: 'Cours de piano',
    it: 'Lezioni di piano',
  },
  newspaper: { en: 'Newspaper', de: 'Zeitung', fr: 'Journal', it: 'Giornale' },
  passport: { en: 'Passport', de: 'Reisepass', fr: 'Passeport', it: 'Passaporto' },
  rent: { en: 'Rent', de: 'Miete', fr: 'Loyer', it: 'Affitto' },
  taxes: { en: 'Federal tax', de: 'Bundessteuer', fr: 'Impôt fédéral', it: 'Imposta federale' },
  travelPass: { en: 'Travel pass', de: 'ÖV-Abo', fr: 'Abonnement de bus', it: 'Abbonamento bus' },
  vacuum: { en: 'Vacuum cleaner', de: 'Staubsauger', fr: 'Aspirateur', it: 'Aspirapolvere' },
  voucher: {
    en: 'Spa voucher',
    de: 'Wellnessgutschein',
    fr: 'Bon pour les bains',
    it: 'Buono terme',
  },
  washer: { en: 'Washing machine', de: 'Waschmaschine', fr: 'Lave-linge', it: 'Lavatrice' },
} satisfies Record<string, Record<Language, string>>;

export type TitleKey = keyof typeof TITLES;

export const NOTES: Partial<Record<TitleKey, Record<Language, string>>> = {
  espresso: {
    en: 'Serial number EM-4471-0932. The milk frother leaks: bring it in while it is covered.',
    de: 'Seriennummer EM-4471-0932. Der Milchschäumer tropft: vor Garantieende vorbeibringen.',
    fr: 'Numéro de série EM-4471-0932. Le mousseur fuit : à rapporter sous garantie.',
    it: 'Numero di serie EM-4471-0932. Il montalatte perde: da riportare finché è in garanzia.',
  },
};
