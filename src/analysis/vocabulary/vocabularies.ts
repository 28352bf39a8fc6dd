import type { Language } from '../../domain/settings';
import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { it } from './it';
import type { Vocabulary } from './types';

/** All apply to every document, because Swiss documents mix languages. */
export const VOCABULARIES: Record<Language, Vocabulary> = { de, fr, it, en };
