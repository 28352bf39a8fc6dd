import { CAPTURE_TOURS } from './capture';
import { DOCUMENT_TOURS } from './documents';
import { LAUNCH_TOURS } from './launch';
import { TAB_TOURS } from './tabs';

export const ALL_TOURS = [...LAUNCH_TOURS, ...TAB_TOURS, ...CAPTURE_TOURS, ...DOCUMENT_TOURS];
