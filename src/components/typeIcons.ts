import type { LucideIcon } from 'lucide-react-native';
import Files from 'lucide-react-native/icons/files';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';

import type { DocumentType } from '../domain/document';

export const TYPE_ICONS: Record<DocumentType, LucideIcon> = {
  bill: ReceiptText,
  warranty: ShieldCheck,
  contract: Signature,
  other: Files,
};
